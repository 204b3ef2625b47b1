import { mergeSessions } from '../../rules/history/storedWeek'
import { afterStrikes, strikesOf } from '../../rules/history/strikes'
import { daysOf, statsOf } from '../../rules/history/tally'
import { HISTORY_VERSION } from '../../rules/history/version'
import { weeksFrom, withWeeks } from '../../rules/history/weeks'
import { DAY, weekOf } from '../../rules/time/units'
import { offsetAt } from '../../rules/time/zone'
import { countOn, NO_CHECKPOINT, readCheckpoint } from './checkpoint'
import { byWeek, openSessions } from './unfiled'
import { readWeeks, storedWeeks } from './weekStorage'

/** Raise it when sessions are tallied differently, so that checkpoints are made again. */
const TALLY_VERSION = 2

/**
 * All of history as a live state has it: stored weeks, unsaved and open sessions. Every read passes through here.
 *
 * @param {number[]} [only] - The stored weeks to look in. Those of them that do not exist read as incomplete.
 * @returns {Promise<object>}
 * - `weeks`: the UTC weeks in which sessions start, oldest first.
 * - `visit(weeks, visitor)`: the visitor gets `{ week, sessions, incomplete, isNewer }` for each week in the order
 *   given, sessions oldest first. It may be async, and stops the visit by returning false. `unstruck` also has the
 *   sessions that strikes hide.
 * - `stamp`: text that changes with whatever changes how a stored week reads or counts. A checkpoint must match it.
 * - `firstOpenWeek(now)`: the first week to which sessions can still be added.
 */
export const historyOf = async (live, only) => {
	const unfiled = byWeek(live, openSessions(live))
	const stored = live.erasing ? [] : (only ?? (await storedWeeks()))
	const strikes = strikesOf(live)
	const complete = ({ week, ...read }) => {
		const { sessions = [], incomplete, isNewer } = live.erasing ? {} : read
		const { sessions: added, unsound } = unfiled.contentOf(week)
		const unstruck = mergeSessions(sessions, added)
		const standing = afterStrikes(unstruck, strikes)
		return { week, sessions: standing, unstruck, incomplete: incomplete || unsound.length > 0, isNewer }
	}
	return {
		weeks: withWeeks(stored, unfiled.weeks),
		visit: (weeks, visitor) =>
			readWeeks(weeks, stored, async (batch) => {
				for (const read of batch) {
					if ((await visitor(complete(read))) === false) return false
				}
			}),
		stamp: `${HISTORY_VERSION}.${TALLY_VERSION}.${JSON.stringify(strikes)}`,
		firstOpenWeek: (now) => Math.min(unfiled.weeks[0] ?? Infinity, weekOf(now)),
	}
}

/** The state is taken before any read, so that a session being filed meanwhile is in one place or both, never neither. */
export const openHistory = () => (_dispatch, getState) => historyOf(getState().live)

const openAt = async ({ live, phone }, now, opened) => {
	const history = opened ?? (await historyOf(live))
	const checkpoint = live.erasing ? NO_CHECKPOINT : await readCheckpoint(history, now)
	return { history, checkpoint, present: { now, offset: offsetAt(phone.zone, now) } }
}

/**
 * `{ current, best, lastQualifiedDay, focusSeconds, incompleteWeeks, needsUpdate }` at `now`, open sessions included.
 * A caller that has opened history already passes it.
 */
export const readStats = (now, opened) => async (_dispatch, getState) => {
	const { history, checkpoint, present } = await openAt(getState(), now, opened)
	const { tally, gaps } = await countOn(history, checkpoint, weekOf(now) + 1, present)
	return { ...statsOf(tally, present), ...gaps }
}

/** `{ day, seconds, counted }` for each local day of a range: its focus time, and whether it counts for a streak. */
export const readDays = (firstDay, lastDay, now, opened) => async (_dispatch, getState) => {
	const { history, checkpoint, present } = await openAt(getState(), now, opened)
	// An earlier session can run on into the range, but by no more than the longest one's length.
	const first = Math.min(checkpoint.week, weekOf((firstDay - 1) * DAY - checkpoint.tally.longest))
	const weeks = weeksFrom(history.weeks, first).filter((week) => week <= weekOf((lastDay + 2) * DAY))
	const found = []
	await history.visit(weeks, ({ sessions }) => {
		found.push(sessions.filter(({ endedAt }) => (endedAt ?? now) >= (firstDay - 2) * DAY))
	})
	return daysOf(found.flat(), firstDay, lastDay, present)
}
