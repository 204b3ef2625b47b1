import storage from '../../device/storage'
import { addSessions, NO_TALLY, settleBefore } from '../../rules/history/tally'
import { NO_GAPS, weeksFrom, withGap } from '../../rules/history/weeks'
import { dayOf, weekStart } from '../../rules/time/units'

// The checkpoint is the tally of every week before `week`, so that Stats reads days of history and not years. It is
// only a short cut: without it the tally is made again from the weeks.

const KEY = 'history:checkpoint'

export const NO_CHECKPOINT = { week: -Infinity, tally: NO_TALLY, gaps: NO_GAPS }

/** The stored checkpoint, unless it was counted another way, or takes in an unfiled session's week or the future. */
export const readCheckpoint = async ({ stamp, firstOpenWeek }, now) => {
	const text = await storage.getItem(KEY)
	try {
		const { week, tally, gaps, ...stored } = JSON.parse(text)
		const isWhole =
			[week, tally.seconds, tally.coveredUntil, tally.longest, tally.streak, tally.best].every(Number.isInteger) &&
			[...Object.values(tally.goodDays), tally.spoiledDays, gaps.incompleteWeeks].every(Array.isArray)
		const isUsable = isWhole && stored.stamp === stamp && week <= firstOpenWeek(now) && tally.coveredUntil <= now
		return isUsable ? { week, tally, gaps } : NO_CHECKPOINT
	} catch {
		return NO_CHECKPOINT
	}
}

export const dropCheckpoint = () => storage.removeItem(KEY)

/** A checkpoint with the weeks before `week` added. Settling as it goes keeps a recount of years linear. */
export const countOn = async (history, checkpoint, week, present) => {
	let { tally, gaps } = checkpoint
	// In the zones furthest west, a week's first sessions fall on the day before it.
	const settleUpTo = (next) => settleBefore(tally, dayOf(weekStart(next), 0) - 1)
	const weeks = weeksFrom(history.weeks, checkpoint.week).filter((each) => each < week)
	await history.visit(weeks, (read) => {
		tally = addSessions(settleUpTo(read.week), read.sessions, present)
		gaps = withGap(gaps, read)
	})
	return { week, tally: settleUpTo(week), gaps }
}

export const writeCheckpoint = ({ stamp }, checkpoint) => storage.setItem(KEY, JSON.stringify({ stamp, ...checkpoint }))
