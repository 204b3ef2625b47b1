import { DAY, MINUTE, weekOf, weekStart } from '../time/units'
import { instantOf, offsetAt } from '../time/zone'

/**
 * The windows that end after `from` and start by `to`, as instants in time order.
 *
 * @param {number[][]} windows - Sorted, merged `[start, end]` minutes from Sunday 00:00; an end may pass Saturday.
 */
export const windowsBetween = (windows, zone, from, to) => {
	const found = []
	// A day of slack covers any clock change, and spares converting windows that are nowhere near.
	const earliest = from + offsetAt(zone, from) - DAY
	const latest = to + offsetAt(zone, to) + DAY
	for (let week = weekOf(earliest) - 1; week <= weekOf(latest); week += 1) {
		const sunday = weekStart(week)
		for (let index = 0; index < windows.length; index += 1) {
			const wallStart = sunday + windows[index][0] * MINUTE
			const wallEnd = sunday + windows[index][1] * MINUTE
			if (wallEnd >= earliest && wallStart <= latest) {
				const start = instantOf(zone, wallStart)
				const end = instantOf(zone, wallEnd)
				if (start < end && start <= to && end > from) {
					found.push({ start, end })
				}
			}
		}
	}
	return found
}

/** The window that covers an instant, or null. */
export const windowAt = (windows, zone, at) => windowsBetween(windows, zone, at, at)[0] ?? null
