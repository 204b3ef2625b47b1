import { isInferred } from '../replay/oddSpans'
import { serialOf } from '../replay/sessions'
import { DAY } from '../time/units'

// A strike hides what a wrong clock invented; rules/replay/wrongClock.js makes them. Stored rows are never changed.

/** Those for good, and one for whatever lies ahead of the clock just now. */
export const strikesOf = ({ strikes, trip }) => {
	if (!trip) {
		return strikes
	}
	const { serial, from, to, resumed, spared } = trip
	return [...strikes, { serials: [0, serial], from, to, resumed, spared }]
}

const strike = (session, { serials, from, to, resumed, spared }) => {
	const { startedAt, endedAt } = session
	// An imported session has no block, and its serial is another phone's.
	const serial = session.blockId !== null && endedAt > from && endedAt <= to ? serialOf(session) : NaN
	if (!(serial > serials[0] && serial <= serials[1]) || spared.includes(session.id)) {
		return session
	}
	if (isInferred(session) && startedAt >= Math.min(from, resumed[session.blockId] ?? from)) {
		return null
	}
	// A session that a person ended is real, but not the days by which the clock had run ahead.
	const isStretched = startedAt < from && (session.endReason === 'SCHEDULE_END' || endedAt - from > DAY)
	return isStretched ? { ...session, endedAt: from, endOffset: session.startOffset } : session
}

/** The sessions as they would have been with a clock that was always right. */
export const afterStrikes = (sessions, strikes) =>
	strikes.reduce((left, each) => left.map((session) => strike(session, each)).filter(Boolean), sessions)
