import { dayOf } from './units'

/*
 * A zone is data: `[[from, offset], ...]` in time order, where the first offset also covers all earlier time. The
 * phone supplies it, because replaying history needs zones that the phone has since left and `Date` knows only one.
 */

const rowAt = (zone, at) => {
	let index = zone.length - 1
	while (index > 0 && zone[index][0] > at) {
		index -= 1
	}
	return index
}

/** Seconds east of UTC at an instant. */
export const offsetAt = (zone, at) => zone[rowAt(zone, at)][1]

/**
 * The instant at which the wall clock reads `wall` (local time counted as if it were UTC). A repeated time gives its
 * first occurrence, and a skipped time the moment the clocks jump.
 */
export const instantOf = (zone, wall) => {
	let index = 0
	while (index + 1 < zone.length && wall - zone[index][1] >= zone[index + 1][0]) {
		index += 1
	}
	const [from, offset] = zone[index]
	return index === 0 ? wall - offset : Math.max(from, wall - offset)
}

/** The local time at an instant. It stands still through a repeated hour, so that no time of day comes twice. */
export const localTime = (zone, at) => {
	const index = rowAt(zone, at)
	const wall = at + zone[index][1]
	return index === 0 ? wall : Math.max(wall, zone[index][0] - 1 + zone[index - 1][1])
}

/** The local day at an instant, as days since 1970. */
export const localDay = (zone, at) => dayOf(at, offsetAt(zone, at))
