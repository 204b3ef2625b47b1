import { DAY, dayOf, HOUR, weekOf } from '../time/units'

// A filter is `{ firstDay, lastDay, leftOut }`: local days since 1970, both included, and the keys of unticked blocks.
// Naming the blocks left out, and not those kept, lets an export start before history has told which blocks there are.

const newYearsDay = (year) => Date.UTC(year, 0, 1) / 1000 / DAY

const RANGES = {
	all: () => [-Infinity, Infinity],
	week: (today) => [today - 6, today],
	month: (today) => [today - 29, today],
	year: (today) => {
		const year = new Date(today * DAY * 1000).getUTCFullYear()
		return [newYearsDay(year), newYearsDay(year + 1) - 1]
	},
	dates: (_, dates) => [Math.min(...dates), Math.max(...dates)],
}

/** The screen's choices at first. `dates` are two days in either order, and count only for the range `dates`. */
export const firstChoices = (today) => ({ range: 'all', dates: RANGES.month(today), leftOut: [] })

export const filterOf = ({ range, dates, leftOut }, today) => {
	const [firstDay, lastDay] = RANGES[range](today, dates)
	return { firstDay, lastDay, leftOut: new Set(leftOut) }
}

/** Imported sessions have no block, and go by their name. */
export const importedKey = (name) => `imported:${name}`

/** A session goes by the day on which it started, where it started. */
export const matcherOf =
	({ firstDay, lastDay, leftOut }) =>
	({ blockId, blockName, startedAt, startOffset }) => {
		const day = dayOf(startedAt, startOffset)
		return day >= firstDay && day <= lastDay && (leftOut.size === 0 || !leftOut.has(blockId ?? importedKey(blockName)))
	}

const FURTHEST_EAST = 14 * HOUR
const FURTHEST_WEST = -12 * HOUR

/** Those of these UTC weeks that can hold a session of the filter's days, in whichever zone it started. */
export const weeksWithin = (weeks, { firstDay, lastDay }) => {
	const first = weekOf(firstDay * DAY - FURTHEST_EAST)
	const last = weekOf((lastDay + 1) * DAY - 1 - FURTHEST_WEST)
	return weeks.filter((week) => week >= first && week <= last)
}
