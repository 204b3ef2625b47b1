import { certainSideOf, fixesAgree, isCurrentFix, isGoodFix, isRough, sideOf } from './place'

/*
 * One reading is a cue, not a verdict. A burst is the run of fixes after a cue, which settles the side of each place.
 * Burst.swift is its twin, and generated cases hold the two equal.
 *
 * A burst is `{ open, fixes, at }`: the time of the cue for each undecided place, the fresh fixes so far, and the clock's
 * last reading. `places` maps block ids to places. Verdicts are `{ sides, position }`, the latter the deciding fix.
 */

/** Whoever runs a burst ends it this many seconds after its first cue. */
export const LONGEST_BURST = 20

/** Whether a reading would change the side that is known. Once far, coming nearer outside is no change. */
export const isCue = (fix, place, known, now) => {
	const seen = isGoodFix(fix, now) ? sideOf(fix, place) : known
	return seen !== known && !(seen === 'outside' && known === 'far')
}

export const isDecided = (burst, places) => Object.keys(places).every((id) => !(id in burst.open))

const cuedAt = (ids, timeOf) => Object.fromEntries(ids.map((id) => [id, timeOf(id)]))

/** After the clock is set back, fresh fixes would look older than the cue. */
const followClock = (burst, now) =>
	now < burst.at ? { open: cuedAt(Object.keys(burst.open), () => now), fixes: [], at: now } : { ...burst, at: now }

/** Starts a burst, or reopens the places of a running one. A place that is still open keeps the fixes that it has. */
export const cueBurst = (running, places, now) => {
	const burst = followClock(running ?? { open: {}, fixes: [], at: now }, now)
	return { ...burst, open: cuedAt(Object.keys(places), (id) => burst.open[id] ?? now) }
}

/** @param {function} judge - `(place, cueAt) => ({ side, fix })`, or a false value to leave the place open. */
const decide = (burst, places, judge) => {
	const open = { ...burst.open }
	const verdicts = { sides: {}, position: null }
	for (const id of Object.keys(places).sort()) {
		const found = id in open && judge(places[id], open[id])
		if (found) {
			verdicts.sides[id] = found.side
			verdicts.position = found.fix
			delete open[id]
		}
	}
	return { burst: { ...burst, open }, ...verdicts }
}

const isRepeat = (one, other) => ['lat', 'lng', 'accuracy', 'at'].every((field) => one[field] === other[field])

const isNext = ({ open, fixes }, fix, now) =>
	isCurrentFix(fix, now) &&
	fix.at >= Math.max(Math.min(...Object.values(open)), fixes.at(-1)?.at ?? 0) &&
	!fixes.some((other) => isRepeat(fix, other))

/**
 * The good fixes, less any that a rough one beside it contradicts and no good one beside it supports. Where reception
 * is poor, strays may be the only fixes that claim to be good.
 */
const usableOf = (fixes) =>
	fixes.filter((fix, index) => {
		const beside = [fixes[index - 1], fixes[index + 1]].filter(Boolean)
		const isSupported = beside.some((other) => !isRough(other) && fixesAgree(fix, other))
		return !isRough(fix) && (isSupported || !beside.some((other) => isRough(other) && !fixesAgree(fix, other)))
	})

/** Two fixes in a row that agree decide each place that they lie wholly on one side of. Gives `{ burst, ...verdicts }`. */
export const takeFix = (running, places, fix, now) => {
	const burst = followClock(running, now)
	if (!isNext(burst, fix, now)) {
		return decide(burst, places, () => null)
	}
	const fixes = [...burst.fixes, fix]
	const [before, last] = usableOf(fixes).slice(-2)
	return decide({ ...burst, fixes }, places, (place, cueAt) => {
		const side = last === fix && before.at >= cueAt && fixesAgree(before, fix) && certainSideOf(fix, place)
		return side && side === certainSideOf(before, place) && { side, fix }
	})
}

/** Of equally accurate ones, the latest. `reach` is how many fixes away the one that agrees may be. */
const mostAccurate = (fixes, reach) =>
	fixes
		.filter((fix, index) =>
			fixes.some((other, nth) => nth !== index && Math.abs(nth - index) <= reach && fixesAgree(fix, other)),
		)
		.reduce((best, fix) => (best && best.accuracy < fix.accuracy ? best : fix), null)

/**
 * When the time is up, the most accurate fix that agrees with another decides, or the only good one. Agreeing
 * with a neighbour goes first: given some seconds at a train's speed, a stray agrees with the true position too.
 */
export const endBurst = (burst, places) =>
	decide(burst, places, (place, cueAt) => {
		const fresh = usableOf(burst.fixes).filter(({ at }) => at >= cueAt)
		const isLone = burst.fixes.filter((one) => !isRough(one)).length === 1
		const fix = isLone ? fresh[0] : (mostAccurate(fresh, 1) ?? mostAccurate(fresh, Infinity))
		return fix && { side: sideOf(fix, place), fix }
	})
