import { countText } from '../../helpers/countText'
import { dayText, timeText, weekdayText } from '../../helpers/timeText'
import { dayOf } from '../../rules/time/units'

const STARTS = { MANUAL: 'Started by hand', SCHEDULE: 'Started on schedule', LOCATION: 'Started on leaving' }
const ENDS = {
	KEY: 'ended by key',
	SCHEDULE_END: 'ran to its end',
	RETURNED: 'ended on return',
	LEFT: 'ended on leaving',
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

/** Another app's file tells neither how a session started nor how it ended. */
export const causesText = ({ source, endedAt, endReason }) => {
	if (!source) return ['Imported', ENDS[endReason]].filter(Boolean).join(', ')
	const start = endReason === 'LEFT' && source === 'LOCATION' ? 'Started on arriving' : STARTS[source]
	return `${start}, ${endedAt === null ? 'still running' : (ENDS[endReason] ?? 'access lost')}`
}

export const gapText = ({ incompleteWeeks, needsUpdate }) =>
	`Sessions from ${countText(incompleteWeeks.length, 'week')} could not be read, so history has a gap and these figures may be too low.${needsUpdate ? ' Update the app to see those that a newer version saved.' : ''}`
