import { DAY, HOUR, MINUTE } from '../time/units'
import { readDate } from './dates'
import { BadRow } from './problems'

const RESPELLED =
	/^(.+?)(?:t|,? (?:at )?)(\d\d?)([:.])([0-5]\d)(?:\3([0-5]\d)(?:[.,]\d+)?)? ?(?:([ap])\.? ?m\.?)? ?(z|utc|gmt|(?:utc|gmt)?[+-]\d\d?(?::?\d\d)?)?$/
const LONGEST = 60
const FURTHEST_OFFSET = 18 * HOUR
const EXPORTED_ZONE = /^(Z|[+-]\d\d:\d\d)?$/
const ZERO = '0'.charCodeAt(0)

/** A time in UTC says nothing of where the user was. */
const UTC = 'UTC'

const requireOffset = (seconds, cell) => {
	if (!(Math.abs(seconds) <= FURTHEST_OFFSET)) throw new BadRow('offset', cell)
	return seconds
}

const zoneOf = (suffix, cell) => {
	if (!suffix) return null
	const [, sign, hours, minutes = 0] = /([+-])(\d\d?):?([0-5]\d)?$/.exec(suffix) ?? []
	if (/^[a-z]+$/i.test(suffix)) return UTC
	const size = hours * HOUR + minutes * MINUTE
	return requireOffset(sign === '-' ? 0 - size : size, cell)
}

/** A cell of minutes east of UTC, as seconds, or null if it is empty. */
export const readOffset = (cell) => {
	const text = cell.trim().replace(/^'/, '').replace('\u2212', '-')
	if (text === '') return null
	return requireOffset(/^[+-]?\d+([.,]0{1,2})?$/.test(text) ? parseInt(text, 10) * MINUTE + 0 : NaN, cell)
}

/** The two digits at a position, or NaN. */
const digitsAt = (cell, at) => {
	const tens = cell.charCodeAt(at) - ZERO
	const ones = cell.charCodeAt(at + 1) - ZERO
	return tens >= 0 && tens <= 5 && ones >= 0 && ones <= 9 ? tens * 10 + ones : NaN
}

/**
 * Gives a function that reads a cell as `{ at, offset, hasSeconds }`. Its second argument is the offset in the cell's own
 * offset column, or null. It keeps the last date and zone, which neighbours nearly always share.
 *
 * @param {object} dates - See `readDate`.
 * @param {function} phoneOffsetAt - The offset of the phone's zone at an instant, which a time in UTC is given.
 */
export const createTimeReader = (dates, phoneOffsetAt) => {
	let lastDate, midnight, lastSuffix, lastZone

	const takeDate = (date, cell) => {
		midnight = readDate(date.replace(/(T|,? +)$/, ''), dates, cell) * DAY
		lastDate = date
	}

	const timeOf = (cell, wall, zone, beside, hasSeconds) => {
		const offset = zone === UTC ? 0 : (zone ?? beside)
		if (offset === null) throw new BadRow('noOffset', cell)
		if (beside !== null && beside !== offset) throw new BadRow('twoOffsets', cell)
		return { at: wall - offset, offset: zone === UTC ? (beside ?? phoneOffsetAt(wall)) : offset, hasSeconds }
	}

	const readRespelled = (cell, beside) => {
		const text = cell.trim().toLowerCase().replace(/\s+/g, ' ').replace(/^'/, '').replace('\u2212', '-')
		const [, date, hours, , minutes, seconds, half, suffix] = (text.length < LONGEST && RESPELLED.exec(text)) || []
		if (!date || hours > (half ? 12 : 23)) {
			throw new BadRow(/^\d+([.,]\d+)?$/.test(text) ? 'number' : 'time', cell)
		}
		if (date !== lastDate) takeDate(date, cell)
		const hour = half ? (hours % 12) + (half === 'p' ? 12 : 0) : hours
		const wall = midnight + hour * HOUR + minutes * MINUTE + Number(seconds ?? 0)
		return timeOf(cell, wall, zoneOf(suffix, cell), beside, Boolean(seconds))
	}

	// Nearly every cell is as an export wrote it, "2027-03-08T22:00:00", and patterns would double an import's time.
	return (cell = '', beside = null) => {
		const clock = digitsAt(cell, 11) * HOUR + digitsAt(cell, 14) * MINUTE + digitsAt(cell, 17)
		if (!(clock < DAY) || cell[13] !== ':' || cell[16] !== ':') return readRespelled(cell, beside)
		const hasMilliseconds = cell[19] === '.' && cell[22] <= '9'
		const suffix = cell.slice(hasMilliseconds ? 23 : 19)
		if (suffix !== lastSuffix) {
			if (!EXPORTED_ZONE.test(suffix)) return readRespelled(cell, beside)
			lastZone = zoneOf(suffix, cell)
			lastSuffix = suffix
		}
		const date = cell.slice(0, 11)
		if (date !== lastDate) takeDate(date, cell)
		return timeOf(cell, midnight + clock, lastZone, beside, true)
	}
}
