import storage from '../../device/storage'
import { addSessions, NO_TALLY, settleBefore } from '../../rules/history/tally'
import { FORMAT_VERSION } from '../../rules/enforcer/plan'
import { dayOf, weekOf, weekStart } from '../../rules/time/units'
import { visitPieces } from './pieceStorage'

// The checkpoint is the tally of every week before `week`, so that Stats reads days of history and not years. It is
// only a short cut: without it the tally is made again from the pieces.

const KEY = 'history:checkpoint'

export const NO_CHECKPOINT = { week: -Infinity, tally: NO_TALLY, incompleteWeeks: [] }

const decode = (text) => {
	try {
		const { version, week, tally, incompleteWeeks } = JSON.parse(text)
		const isWhole =
			[week, tally.seconds, tally.coveredUntil, tally.run, tally.best].every(Number.isInteger) &&
			[tally.goodDays, tally.spoiledDays, incompleteWeeks].every(Array.isArray)
		return version === FORMAT_VERSION && isWhole ? { week, tally, incompleteWeeks } : NO_CHECKPOINT
	} catch {
		return NO_CHECKPOINT
	}
}

/** The first week to which sessions can still be added. */
export const firstOpenWeek = (now, unfiled) =>
	weekOf(unfiled.reduce((earliest, { startedAt }) => Math.min(earliest, startedAt), now))

/** The stored checkpoint, unless it reaches past `openWeek`, as after the clock was set back: then `isStale`. */
export const readCheckpoint = async (openWeek) => {
	const checkpoint = decode(await storage.getItem(KEY))
	return checkpoint.week <= openWeek ? checkpoint : { ...NO_CHECKPOINT, isStale: true }
}

export const dropCheckpoint = () => storage.removeItem(KEY)

export const advanceCheckpoint = async (checkpoint, storedWeeks, week) => {
	let { tally } = checkpoint
	const incompleteWeeks = [...checkpoint.incompleteWeeks]
	// In the zones furthest west, a week's first sessions fall on the day before it.
	const settleUpTo = (next) => settleBefore(tally, dayOf(weekStart(next), 0) - 1)
	const weeks = storedWeeks.filter((stored) => stored >= checkpoint.week && stored < week)
	await visitPieces(weeks, weeks, (piece) => {
		tally = addSessions(settleUpTo(piece.week), piece.sessions, {})
		if (piece.incomplete) {
			incompleteWeeks.push(piece.week)
		}
	})
	await storage.setItem(
		KEY,
		JSON.stringify({ version: FORMAT_VERSION, week, tally: settleUpTo(week), incompleteWeeks }),
	)
}
