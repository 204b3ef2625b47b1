import { countText } from '../../helpers/countText'
import { dayText, hoursText } from '../../helpers/timeText'
import { dayOf, weekStart } from '../../rules/time/units'

const MOST_SPANS = 4

export const daysText = (first, last) => (first === last ? dayText(first) : `${dayText(first)} to ${dayText(last)}`)

export const totalText = ({ count, seconds }) =>
	`${countText(count, 'session')} · ${countText(Number(hoursText(seconds)), 'hour')}`

/** Names the weeks, oldest first, with neighbours joined. */
export const damageText = (weeks) => {
	const firsts = weeks.filter((week, index) => weeks[index - 1] !== week - 1)
	const lasts = weeks.filter((week, index) => weeks[index + 1] !== week + 1)
	const firstDayOf = (week) => dayOf(weekStart(week), 0)
	const spans = firsts.map((week, index) => daysText(firstDayOf(week), firstDayOf(lasts[index] + 1) - 1))
	const later = weeks.filter((week) => week >= firsts[MOST_SPANS]).length
	const named = [...spans.slice(0, MOST_SPANS), ...(later > 0 ? [`and ${countText(later, 'later week')}`] : [])]
	return `Part of your history is damaged, so sessions are left out from ${named.join('; ')}.`
}

export const resultText = ({ count, incompleteWeeks }) =>
	[`Exported ${countText(count, 'session')}.`, incompleteWeeks.length > 0 && damageText(incompleteWeeks)]
		.filter(Boolean)
		.join(' ')
