import { findBlock, termsOf, withBlock } from '../blocks/state'
import { stretchAt } from '../enforcer/windows'
import { instantOf, localTime } from '../time/zone'

/*
 * A clock that is set back into a window resumes that window's session, and the replay cannot read history to learn when
 * it began. The schedules tell, for all time since the block's `oddSpan`: its last session that was not simply one
 * window, or the moment at which its schedules or the zone last changed. Of earlier times nothing is assumed.
 */

/** A session that a schedule made alone, and that so follows from the clock. */
export const isInferred = ({ source, endReason }) => source === 'SCHEDULE' && endReason === 'SCHEDULE_END'

/** The window that covers an instant, as `{ start, end }`, or null. */
export const windowAt = (windows, zone, at) => {
	const stretch = stretchAt(windows, localTime(zone, at))
	return stretch && { start: instantOf(zone, stretch[0]), end: instantOf(zone, stretch[1]) }
}

export const emptySpan = (at) => ({ startedAt: at, endedAt: at, isInferred: false })

/** The block's windows fall at other instants from now on. */
export const noteNewWindows = (state, blockId, now) => {
	const { trip } = state
	return {
		...withBlock(state, blockId, { oddSpan: emptySpan(now) }),
		trip: trip && { ...trip, oddSpans: { ...trip.oddSpans, [blockId]: emptySpan(trip.to) } },
	}
}

/** The block's odd span once a session has closed. */
export const oddSpanAfter = (state, block, closed, zone) => {
	const { source, startedAt, endedAt, endReason } = closed
	const isUsual =
		source === 'SCHEDULE' &&
		endReason !== null &&
		startedAt >= block.oddSpan.endedAt &&
		startedAt === windowAt(termsOf(state, block).windows, zone, Math.max(startedAt, endedAt - 1))?.start
	return isUsual ? block.oddSpan : { startedAt, endedAt, isInferred: isInferred(closed) }
}

/** When the scheduled session that was under way at `now` began, given its window. It is `now` if that is not certain. */
export const trueStart = ({ oddSpan, actedAt }, { start, end }, now) => {
	if (now < oddSpan.endedAt) {
		return oddSpan.isInferred ? Math.min(oddSpan.startedAt, now) : now
	}
	return start < oddSpan.endedAt || (now < actedAt && actedAt < end) ? now : start
}

/** What lies ahead of a clock that was set back is still to be lived. */
export const cutOddSpan = (state, blockId, now) => {
	const span = findBlock(state, blockId).oddSpan
	const oddSpan = { ...span, startedAt: Math.min(span.startedAt, now), endedAt: Math.min(span.endedAt, now) }
	return withBlock(state, blockId, { oddSpan })
}
