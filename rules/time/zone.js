/*
 * A zone is data: `[[from, offset], ...]` in time order, where the first offset also covers all earlier time. The
 * phone supplies it, because replaying history needs zones that the phone has since left and `Date` knows only one.
 */

/** Seconds east of UTC at an instant. */
export const offsetAt = (zone, at) => {
	let index = zone.length - 1
	while (index > 0 && zone[index][0] > at) {
		index -= 1
	}
	return zone[index][1]
}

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
