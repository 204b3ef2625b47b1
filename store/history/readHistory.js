import { mergeSessions } from '../../rules/history/pieces'
import { addSessions, statsOf } from '../../rules/history/tally'
import { weeksFrom, withWeeks } from '../../rules/history/weeks'
import { dayOf } from '../../rules/time/units'
import { offsetAt } from '../../rules/time/zone'
import { firstOpenWeek, NO_CHECKPOINT, readCheckpoint } from './checkpoint'
import { visitPieces } from './pieceStorage'
import { byWeek, openSessions } from './unfiled'
import { storedWeeks } from './weekIndex'

const unfiledOf = (live) => [...live.outbox, ...openSessions(live)]

/**
 * All of history as it stands now: stored pieces, sessions still in the outbox, and open ones.
 *
 * @returns {Promise<object>} `weeks`, the UTC weeks in which sessions start, oldest first, and `visit(weeks, visitor)`.
 * The visitor gets `{ week, sessions, incomplete }` for each week in the order given, sessions oldest first. It may be
 * async, and stops the visit by returning false. `incomplete` says that damage has cost the week some sessions.
 */
export const openHistory = () => async (_dispatch, getState) => {
	// Taken before any read, so that a session being filed meanwhile is in one place or both, never neither.
	const { live } = getState()
	const unfiled = byWeek(unfiledOf(live))
	const stored = live.erasing ? [] : await storedWeeks()
	return {
		weeks: withWeeks(stored, unfiled.weeks),
		visit: (weeks, visitor) =>
			visitPieces(weeks, stored, ({ week, sessions, incomplete }) =>
				visitor({ week, incomplete, sessions: mergeSessions(live.erasing ? [] : sessions, unfiled.sessionsIn(week)) }),
			),
	}
}

/** `{ current, best, lastQualifiedDay, focusSeconds, incompleteWeeks }` at `now`, open sessions included. */
export const readStats = (now) => async (dispatch, getState) => {
	const { live, phone } = getState()
	const [history, checkpoint] = await Promise.all([
		dispatch(openHistory()),
		live.erasing ? NO_CHECKPOINT : readCheckpoint(firstOpenWeek(now, unfiledOf(live))),
	])
	const offset = offsetAt(phone.zone, now)
	const incompleteWeeks = [...checkpoint.incompleteWeeks]
	let { tally } = checkpoint
	await history.visit(weeksFrom(history.weeks, checkpoint.week), ({ week, sessions, incomplete }) => {
		tally = addSessions(tally, sessions, { now, offset })
		if (incomplete) {
			incompleteWeeks.push(week)
		}
	})
	return { ...statsOf(tally, dayOf(now, offset)), incompleteWeeks }
}
