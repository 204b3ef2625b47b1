import { localTime } from '../time/zone'
import { covers, stretchAt } from './windows'

// What keeps one block on. `Holds` in rules/shapes.js explains each field, and advance.js how they change by themselves.

export const NO_HOLDS = Object.freeze({
	manual: false,
	untilKey: false,
	nextStart: null,
	windowEnd: null,
	running: [],
	released: [],
	place: false,
	side: 'inside',
	checking: false,
	breakEnd: null,
	pauseEnd: null,
})

/** Old releases are kept because a flight west, or a clock that is put right, comes back to them. */
const RELEASES_KEPT = 8

/** Whether the block is blocking. A break suspends every hold. A pause keeps schedules from starting, and suspends the place's. */
export const isOn = (holds) =>
	holds.breakEnd === null &&
	(holds.manual || holds.untilKey || holds.windowEnd !== null || (holds.place && holds.pauseEnd === null))

export const isReleased = (holds, local) => holds.released.some((stretch) => covers(stretch, local))

const contains = (outer, inner) => outer[0] <= inner[0] && inner[1] <= outer[1]

/** Adds a stretch to a list, in place of any that it contains. Gives the same list if there is nothing to add. */
export const withStretch = (list, stretch) =>
	stretch === null || list.some((other) => contains(other, stretch))
		? list
		: [...list.filter((other) => !contains(stretch, other)), stretch]

export const withoutHolds = (holds) => ({
	...holds,
	manual: false,
	untilKey: false,
	windowEnd: null,
	running: [],
	place: false,
	breakEnd: null,
})

/** What a key, a return or an emergency unblock does: every hold goes, and the present window does not block again. */
export const release = (holds, windows, local) => ({
	...withoutHolds(holds),
	released: [...holds.running, stretchAt(windows, local)].reduce(withStretch, holds.released).slice(-RELEASES_KEPT),
})

/** A window or a break keeps the time that it had left, and whatever now lies ahead of the clock runs as usual. */
export const afterSetBack = (holds, seconds, local) => {
	const hasBegun = ([start]) => start <= local
	return {
		...holds,
		nextStart: holds.nextStart !== null && holds.nextStart <= local ? holds.nextStart : null,
		windowEnd: holds.windowEnd && holds.windowEnd - seconds,
		running: holds.running.filter(hasBegun),
		released: holds.released.filter(hasBegun),
		breakEnd: holds.breakEnd && holds.breakEnd - seconds,
	}
}

/** Holds as stored in any format. Format 1 calls the place hold `away`, and keeps only the instant of a release. */
export const readHolds = ({ away = false, spentAt = null, ...stored }, windows, zone) => ({
	...NO_HOLDS,
	place: away,
	...stored,
	released: withStretch(stored.released ?? [], spentAt && stretchAt(windows, localTime(zone, spentAt))),
})
