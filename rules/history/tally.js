import { isoDate } from '../isoTime'
import { DAY, dayOf, MINUTE } from '../time/units'
import { secondsOf, unsharedSeconds } from './length'

const QUALIFYING = 30 * MINUTE

/**
 * Streaks and focus time, added up in order of start. Days that no later session can touch are settled into `run` and
 * `best`, so a tally stays small and Stats can go on from a stored one.
 */
export const NO_TALLY = Object.freeze({
	seconds: 0,
	coveredUntil: 0,
	run: 0,
	best: 0,
	lastDay: null,
	goodDays: [],
	spoiledDays: [],
})

/** Days come from the session's own offsets, so that later travel does not move them. */
const qualifyingDays = (start, end, startOffset, endOffset) => {
	if (end - start < QUALIFYING) {
		return []
	}
	const first = dayOf(start, startOffset)
	const last = dayOf(end, endOffset)
	const days = []
	for (let day = first; day <= last; day += 1) {
		const from = day === first ? start : day * DAY - endOffset
		const to = day === last ? end : (day + 1) * DAY - startOffset
		if (to - from >= QUALIFYING) {
			days.push(day)
		}
	}
	return days.length > 0 ? days : [first]
}

/** @param {object} present - `{ now, offset }`, where open sessions end for the time being. */
export const addSessions = (tally, sessions, { now, offset }) => {
	let { seconds, coveredUntil } = tally
	const good = new Set(tally.goodDays)
	const spoiled = new Set(tally.spoiledDays)
	for (const session of sessions) {
		const start = session.startedAt
		const end = start + secondsOf(session, now)
		seconds += unsharedSeconds(start, end, coveredUntil)
		coveredUntil = Math.max(coveredUntil, end)
		qualifyingDays(start, end, session.startOffset, session.endOffset ?? offset).forEach((day) => good.add(day))
		if (session.endReason === 'EMERGENCY') {
			spoiled.add(dayOf(end, session.endOffset))
		}
	}
	return { ...tally, seconds, coveredUntil, goodDays: [...good], spoiledDays: [...spoiled] }
}

export const settleBefore = (tally, limit) => {
	let { run, best, lastDay } = tally
	const spoiled = new Set(tally.spoiledDays)
	for (const day of tally.goodDays.filter((good) => good < limit && !spoiled.has(good)).sort((a, b) => a - b)) {
		run = lastDay === day - 1 ? run + 1 : 1
		best = Math.max(best, run)
		lastDay = day
	}
	const isOpen = (day) => day >= limit
	return {
		...tally,
		run,
		best,
		lastDay,
		goodDays: tally.goodDays.filter(isOpen),
		spoiledDays: tally.spoiledDays.filter(isOpen),
	}
}

/** `{ current, best, lastQualifiedDay, focusSeconds }`. Today can add to the streak, but cannot yet break it. */
export const statsOf = (tally, today) => {
	const { run, best, lastDay, seconds } = settleBefore(tally, today + 1)
	return {
		current: lastDay !== null && lastDay >= today - 1 ? run : 0,
		best,
		lastQualifiedDay: lastDay === null ? null : isoDate(lastDay),
		focusSeconds: seconds,
	}
}
