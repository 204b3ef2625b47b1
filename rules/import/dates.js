import { DAY } from '../time/units'
import { BadRow } from './problems'

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec']
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,?\s+/
const NUMBERS = /^(\d{1,4})([-/.]) ?(\d\d?)\2 ?(\d{1,4})\.?$/
const DAY_THEN_MONTH = /^(\d\d?)(?:st|nd|rd|th|\.)?[-/ ]?([a-z]{3})[a-z]*\.?,?[-/ ]?(\d\d|\d{4})$/
const MONTH_THEN_DAY = /^([a-z]{3})[a-z]*\.?[-/ ](\d\d?)(?:st|nd|rd|th)?,?[-/ ](\d\d|\d{4})$/

/** Thrown for a date such as 03/08/2027 while the file's order is not known. */
export class UnclearDate extends BadRow {}

/** Thrown when one date must be day-first and another month-first. */
export class MixedDates extends BadRow {}

/** Days since 1970, or null if there is no such date. */
const dayFrom = (yearText, month, day) => {
	const year = Number(yearText) + (yearText.length === 2 ? 2000 : 0)
	const time = Date.UTC(year, month - 1, day)
	const exists = year > 1900 && year < 3000 && month >= 1 && month <= 12 && day >= 1 && time < Date.UTC(year, month)
	return exists ? time / 1000 / DAY : null
}

/** Settles `dates.order` on the first date that can be read only one way, and holds every other date to it. */
const inOrder = (dates, [first, mark, second, year], cell) => {
	const readings = { dayFirst: dayFrom(year, second, first), monthFirst: dayFrom(year, first, second) }
	if (readings.dayFirst === readings.monthFirst) return readings.dayFirst
	const only = readings.dayFirst === null ? 'monthFirst' : readings.monthFirst === null ? 'dayFirst' : null
	// No region writes the month first with dots.
	const order = mark === '.' ? 'dayFirst' : (dates.order ??= only)
	if (!order) throw new UnclearDate('date', cell)
	if (readings[order] === null) throw new MixedDates('date', cell)
	return readings[order]
}

const dayOfText = (text, dates, cell) => {
	const [, first, mark, second, last] = NUMBERS.exec(text) ?? []
	if (first) {
		return first.length === 4 ? dayFrom(first, second, last) : inOrder(dates, [first, mark, second, last], cell)
	}
	const [, day, month, year] = DAY_THEN_MONTH.exec(text.replace(MONTH_THEN_DAY, '$2 $1 $3')) ?? []
	return day ? dayFrom(year, MONTHS.indexOf(month) + 1, day) : null
}

/**
 * A date as spreadsheets spell it, as days since 1970.
 *
 * @param {object} dates - What the file has shown so far: its `order`, `dayFirst` or `monthFirst`.
 */
export const readDate = (text, dates, cell) => {
	const day = dayOfText(text.toLowerCase().replace(WEEKDAY, ''), dates, cell)
	if (day === null) throw new BadRow('date', cell)
	return day
}

/** The day that a cell such as "27/03/08 22:00" means if its year comes first, or null if it cannot. */
export const yearFirstDay = (cell) => {
	const [, year, month, day] = /^\s*(\d\d)[-/.](\d\d?)[-/.](\d\d?)\D/.exec(cell) ?? []
	return year ? dayFrom(year, month, day) : null
}
