import { DAY, HOUR, MINUTE } from './units'

/** A day since 1970: "2027-03-08". */
export const isoDate = (day) => new Date(day * DAY * 1000).toISOString().slice(0, 10)

const TWO_DIGITS = Array.from({ length: 60 }, (_, number) => String(number).padStart(2, '0'))

const hoursAndMinutes = (seconds) =>
	`${TWO_DIGITS[Math.floor(seconds / HOUR)]}:${TWO_DIGITS[Math.floor((seconds % HOUR) / MINUTE)]}`

/**
 * Gives a function that spells an instant at a UTC offset: "2027-03-08T22:00:00-05:00", or without the offset
 * "2027-03-08 22:00:00". It keeps the last date and offset, because neighbours in history nearly always share them and
 * `Date` costs more than all the rest.
 */
export const createIsoTime = ({ withOffset }) => {
	let lastOffset, shift, suffix, lastDay, date
	return (at, offset) => {
		if (offset !== lastOffset) {
			lastOffset = offset
			// ISO 8601 has no seconds in an offset. Dropping them from both parts keeps the instant.
			shift = offset - (offset % MINUTE)
			suffix = withOffset ? (shift < 0 ? '-' : '+') + hoursAndMinutes(Math.abs(shift)) : ''
		}
		const wall = at + shift
		const day = Math.floor(wall / DAY)
		if (day !== lastDay) {
			lastDay = day
			date = isoDate(day) + (withOffset ? 'T' : ' ')
		}
		const seconds = wall - day * DAY
		return `${date}${hoursAndMinutes(seconds)}:${TWO_DIGITS[seconds % MINUTE]}${suffix}`
	}
}
