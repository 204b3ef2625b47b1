import { DAY, weekOf } from '../../rules/time/units'
import { countOn, dropCheckpoint, NO_CHECKPOINT, readCheckpoint, writeCheckpoint } from './checkpoint'
import { historyOf } from './readHistory'
import { byWeek } from './unfiled'
import { addToWeeks } from './weekStorage'

/** Brings the checkpoint up to `now`. Call it in `runtime.inBackground`, so that no session is being filed. */
export const moveCheckpoint = async (history, checkpoint, now) => {
	// Staying a day behind spares a recount when the clock is corrected by a little.
	const week = Math.min(history.firstOpenWeek(now), weekOf(now - DAY))
	if (week > checkpoint.week) {
		await writeCheckpoint(history, await countOn(history, checkpoint, week, { now: Infinity }))
	}
}

/** Stores sessions, given as `byWeek` gives them, and brings the checkpoint up. Doing it twice changes nothing. */
export const fileSessions = async (state, added) => {
	let checkpoint = await readCheckpoint(await historyOf(state), state.at)
	// Dropped first, so that a kill never leaves a checkpoint that lacks a stored session.
	if (checkpoint === NO_CHECKPOINT || checkpoint.week > added.weeks[0]) {
		await dropCheckpoint()
		checkpoint = NO_CHECKPOINT
	}
	await addToWeeks(added)
	await moveCheckpoint(await historyOf(state), checkpoint, state.at)
}

export const fileUnsaved = (state) => fileSessions({ ...state, unsaved: [] }, byWeek(state))
