import { breathe } from '../../device/clock'
import { withWeeks } from '../../rules/history/weeks'
import { DAY } from '../../rules/time/units'
import { advanceCheckpoint, dropCheckpoint, firstOpenWeek, readCheckpoint } from './checkpoint'
import { addToPiece } from './pieceStorage'
import { byWeek, openSessions } from './unfiled'
import { storedWeeks, writeIndex } from './weekIndex'

/** Stores the outbox's sessions in their weeks' pieces. Doing it twice changes nothing. */
export const fileOutbox = async (state) => {
	const open = openSessions(state)
	const checkpoint = await readCheckpoint(firstOpenWeek(state.at, [...state.outbox, ...open]))
	if (checkpoint.isStale) {
		await dropCheckpoint()
	}

	const { weeks, sessionsIn } = byWeek(state.outbox)
	const listed = await storedWeeks()
	const written = []
	for (const week of weeks) {
		await breathe()
		const sessions = sessionsIn(week)
		if (sessions.length > 0) {
			await addToPiece(week, listed, sessions)
			written.push(week)
		}
	}
	const stored = withWeeks(listed, written)
	await writeIndex(stored)

	// Staying a day behind spares a recount when the clock is corrected by a little.
	const week = firstOpenWeek(state.at - DAY, open)
	if (week > checkpoint.week) {
		await advanceCheckpoint(checkpoint, stored, week)
	}
}
