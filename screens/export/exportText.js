import { countText } from '../../helpers/countText'
import { dayText, hoursText } from '../../helpers/timeText'
import { spansOf, weeksFrom } from '../../rules/history/weeks'
import { dayOf, weekStart } from '../../rules/time/units'

const MOST_SPANS = 4

export const daysText = (first, last) => (first === last ? dayText(first) : `${dayText(first)} to ${dayText(last)}`)

export const totalText = ({ count, seconds }) =>
	`${countText(count, 'session')} · ${countText(Number(hoursText(seconds)), 'hour')}`

/** Names the weeks, oldest first, with neighbours joined. */
export const damageText = (weeks) => {
	const spans = spansOf(weeks).slice(0, MOST_SPANS)
	const firstDayOf = (week) => dayOf(weekStart(week), 0)
	const named = spans.map(([first, last]) => daysText(firstDayOf(first), firstDayOf(last + 1) - 1))
	const later = weeksFrom(weeks, spans.at(-1)[1] + 1).length
	if (later > 0) named.push(`and ${countText(later, 'later week')}`)
	return `Part of your history is damaged, so sessions are left out from ${named.join('; ')}.`
}

export const resultText = ({ count, incompleteWeeks }) =>
	[`Exported ${countText(count, 'session')}.`, incompleteWeeks.length > 0 && damageText(incompleteWeeks)]
		.filter(Boolean)
		.join(' ')
