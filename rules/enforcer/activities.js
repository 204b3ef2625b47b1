import { DAY, DAY_MINUTES, HOUR, MINUTE } from '../time/units'

/*
 * iOS allows 20 activities, and calls back only at the first use of the phone inside or after one. A short activity at
 * each edge would be slept through. So the times of day that matter are paired into long, overlapping "rungs": any two
 * uses on either side of an edge then lie in different sets of rungs, and cause a callback. All of them repeat, so
 * nothing expires while the app stays closed.
 */

const MAX_POINTS = 36
const CROWDED_POINTS = 24
/** iOS refuses less than 15 minutes; one more keeps clear of the limit. */
const SHORTEST_RUNG = 16
/** A second chance soon after each edge, for a callback that is lost or early. */
const BACKUP_DELAY = 2
const TICK = 5

const activity = (repeats, start, end) => ({ name: `${repeats}-${start}-${end}`, repeats, start, end })

const ALWAYS = [activity('daily', 0, DAY - 1), activity('hourly', 0, HOUR - 1)]

/** A wake-up in every five minutes of use. */
const TICKS = Array.from({ length: 30 / TICK }, (_, index) =>
	activity('hourly', index * TICK * MINUTE, (index * TICK + 30) * MINUTE),
)

const ascending = (numbers) => [...numbers].sort((a, b) => a - b)

const pair = (points) =>
	points.slice(0, points.length / 2).map((start, index) => [start, points[index + points.length / 2]])

const splitWidestGap = (points) => {
	const gaps = points.map((point, index) => (points[index + 1] ?? DAY_MINUTES) - point)
	const widest = gaps.indexOf(Math.max(...gaps))
	return ascending([...points, points[widest] + Math.floor(gaps[widest] / 2)])
}

const rungsThrough = (minutes) => {
	let points = ascending(minutes)
	while (points.length % 2 === 1 || pair(points).some(([start, end]) => end - start < SHORTEST_RUNG)) {
		points = splitWidestGap(points)
	}
	return pair(points).map(([start, end]) => activity('daily', start * MINUTE, end * MINUTE))
}

const fit = (minutes, mostPoints) => {
	const rungs = rungsThrough(minutes)
	return rungs.length * 2 <= mostPoints ? rungs : null
}

/**
 * The activities to register for these times of day, in minutes. Up to 35 distinct times are exact. With more, times
 * on a five-minute grid are exact and the rest at most four minutes late.
 */
export const wakeUpsFor = (edges) => {
	if (edges.length === 0) {
		return ALWAYS
	}
	const exact = new Set([0, ...edges])
	if (exact.size <= MAX_POINTS) {
		const backups = ascending(new Set(edges))
			.map((edge) => (edge + BACKUP_DELAY) % DAY_MINUTES)
			.filter((backup) => !exact.has(backup))
		const rungs = fit([...exact, ...backups].slice(0, MAX_POINTS), MAX_POINTS) ?? fit(exact, MAX_POINTS)
		if (rungs) {
			return [...ALWAYS, ...rungs]
		}
	}
	const hours = Array.from({ length: CROWDED_POINTS }, (_, hour) => hour * 60)
	return [...ALWAYS, ...rungsThrough(hours), ...TICKS]
}
