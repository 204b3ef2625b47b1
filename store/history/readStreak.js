import { weekOf } from '../../rules/time/units'
import { NO_CHECKPOINT, readCheckpoint } from './checkpoint'
import { moveCheckpoint } from './fileUnsaved'
import { historyOf, readStats } from './readHistory'

/** A history of fewer weeks is as quick to count as a checkpoint is to read. */
const SHORT_HISTORY = 5

/** After an update or a corrected clock there is none until a session is next filed, which may be days off. */
const restoreCheckpoint = (now) => async (_dispatch, getState, runtime) => {
	const restore = async () => {
		const { live } = getState().stored
		const history = await historyOf(live)
		if (!live.erasing && history.weeks.length >= SHORT_HISTORY) {
			await moveCheckpoint(history, await readCheckpoint(history, now), now)
		}
	}
	// The streak is counted without it, and filing reports a disk that cannot be written.
	await Promise.allSettled([runtime.inBackground(restore)])
}

/** `{ current, best }` at `now`. It asks for the weeks since the checkpoint by name, so years are not even listed. */
export const readStreak = (now) => async (dispatch, getState) => {
	const { live } = getState()
	const { week: first } = await readCheckpoint(await historyOf(live, []), now)
	let recent
	if (first === NO_CHECKPOINT.week) {
		await dispatch(restoreCheckpoint(now))
	} else {
		recent = Array.from({ length: weekOf(now) - first + 1 }, (_, step) => first + step)
	}
	const { current, best } = await dispatch(readStats(now, await historyOf(live, recent)))
	return { current, best }
}
