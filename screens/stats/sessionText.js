import { countText } from '../../helpers/countText'
import { dayText, lengthText, timeText, weekdayText } from '../../helpers/timeText'
import { secondsOf } from '../../rules/history/length'
import { dayOf } from '../../rules/time/units'

const STARTS = { MANUAL: 'Started by hand', SCHEDULE: 'Started on schedule', LOCATION: 'Started by its place' }
const ENDS = {
	KEY: 'ended by key',
	SCHEDULE_END: 'ended on schedule',
	RETURNED: 'ended on return',
	LEFT: 'ended on leaving',
}
/** These go without saying. A return is a Location block's key. */
const USUAL_ENDS = { MANUAL: ['KEY', 'RETURNED'], SCHEDULE: ['SCHEDULE_END'], LOCATION: ['RETURNED', 'LEFT'] }

export const dayHeading = (day, today) =>
	({ 0: 'Today', 1: 'Yesterday' })[today - day] ?? `${weekdayText(day)}, ${dayText(day)}`

/** The times that the clock showed then, wherever the phone is now. */
const spanText = ({ startedAt, startOffset, endedAt, endOffset }, uses24Hour) => {
	const start = timeText(startedAt, startOffset, uses24Hour)
	if (endedAt === null) return `Since ${start}`
	const endDay = dayOf(endedAt, endOffset)
	const when = { 0: '', 1: ' next day' }[endDay - dayOf(startedAt, startOffset)] ?? ` on ${dayText(endDay)}`
	// Otherwise the times would not add up to the length.
	const shift = endOffset === startOffset ? '' : `, clocks went ${endOffset > startOffset ? 'forward' : 'back'}`
	return `${start} – ${timeText(endedAt, endOffset, uses24Hour)}${when}${shift}`
}

/** A row's words: `{ length, times, warning, origin }`. Any but `times` may be missing. */
export const sessionWords = (session, at, uses24Hour) => {
	const { source, startedAt, startOffset, endedAt, endReason } = session
	const origin = STARTS[source] ?? 'Imported'
	const length = lengthText(secondsOf(session, at))
	const times = spanText(session, uses24Hour)
	if (endReason === 'EMERGENCY') {
		const warning = 'Emergency unblock'
		// One that was spent with nothing blocking is recorded as a session of no length.
		return endedAt === startedAt
			? { times: timeText(startedAt, startOffset, uses24Hour), warning }
			: { length, times, warning, origin }
	}
	// Another app's file gives neither a source nor a reason, but its times are exact.
	if (source && endedAt !== null && endReason === null) {
		return { length: `at least ${length}`, times, warning: 'Screen Time access was lost', origin }
	}
	const ending = !USUAL_ENDS[source]?.includes(endReason) && ENDS[endReason]
	return { length, times: ending ? `${times}, ${ending}` : times, origin }
}

export const gapText = ({ incompleteWeeks, needsUpdate }) =>
	`Sessions from ${countText(incompleteWeeks.length, 'week')} could not be read, so history has a gap and these figures may be too low.${needsUpdate ? ' Update the app to see those that a newer version saved.' : ''}`
