import { clockText, WEEKDAYS } from '../../helpers/timeText'

const NAMED_SETS = { '0123456': 'Every day', 12345: 'Weekdays', '06': 'Weekends' }

/** @param {number[]} weekdays In order, as the rules save them. */
export const daysText = (weekdays) => NAMED_SETS[weekdays.join('')] ?? weekdays.map((day) => WEEKDAYS[day]).join(', ')

export const isOvernight = ({ startMin, endMin }) => startMin !== null && endMin !== null && endMin < startMin

export const windowText = ({ startMin, endMin }, uses24Hour) =>
	`${clockText(startMin, uses24Hour)} – ${clockText(endMin, uses24Hour)}`
