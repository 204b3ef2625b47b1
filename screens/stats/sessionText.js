import { dayText, timeText, weekdayText } from '../../helpers/timeText'
import { dayOf } from '../../rules/time/units'

const STARTS = { MANUAL: 'Started by hand', SCHEDULE: 'Started on schedule', LOCATION: 'Started on leaving' }
const ENDS = {
	KEY: 'ended by key',
	SCHEDULE_END: 'ran to its end',
	RETURNED: 'ended on return',
	EMERGENCY: 'emergency unblock',
}

export const dayHeading = (day, today) =>
	({ 0: 'Today', 1: 'Yesterday' })[today - day] ?? `${weekdayText(day)}, ${dayText(day)}`

/** The times that the clock showed then, wherever the phone is now. */
export const spanText = ({ startedAt, startOffset, endedAt, endOffset }, uses24Hour) => {
	const start = timeText(startedAt, startOffset, uses24Hour)
	if (endedAt === null) return `Since ${start}`
	const endDay = dayOf(endedAt, endOffset)
	const when = { 0: '', 1: ' next day' }[endDay - dayOf(startedAt, startOffset)] ?? ` on ${dayText(endDay)}`
	return `${start} – ${timeText(endedAt, endOffset, uses24Hour)}${when}`
}

export const causesText = ({ source, endedAt, endReason }) =>
	`${STARTS[source]}, ${endedAt === null ? 'still running' : (ENDS[endReason] ?? 'access lost')}`
