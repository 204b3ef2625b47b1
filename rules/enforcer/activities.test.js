import fc from 'fast-check'

import { activitiesFor, MOST_EXACT_BREAKS } from './activities'

const PERIODS = { daily: 86_400, hourly: 3600 }
const MINUTES = Array.from({ length: 1440 }, (_, minute) => minute)

/** Times spread over the day, or crowded round one moment, midnight included. */
const timesOf = (minLength, maxLength) =>
	fc
		.tuple(fc.oneof(fc.nat(1439), fc.constantFrom(0, 1, 1405, 1425)), fc.constantFrom(maxLength, 2 * maxLength, 1440))
		.chain(([first, spread]) =>
			fc.shuffledSubarray(
				MINUTES.slice(0, spread).map((minute) => (first + minute) % 1440),
				{ minLength, maxLength },
			),
		)

/** iOS calls back when a use finds other intervals under way than the last use did. */
const underWayAt = (activities, minute) =>
	activities
		.map(({ repeats, start, end }) => {
			const second = Math.round(minute * 60) % PERIODS[repeats]
			return start <= second && second < end ? Math.round(minute * 60) - second : '-'
		})
		.join()

/** The most minutes by which an edge can pass with no callback, whatever two minutes of a day the phone is used in. */
const worstDelay = (edges, activities) => {
	const firstSeen = new Map()
	let worst = 0
	for (const minute of MINUTES) {
		const key = underWayAt(activities, minute)
		const since = firstSeen.get(key) ?? minute
		firstSeen.set(key, since)
		worst = Math.max(worst, ...edges.filter((edge) => since < edge && edge <= minute).map((edge) => minute + 1 - edge))
	}
	return worst
}

const expectAllowed = (activities) => {
	expect(activities.length).toBeLessThanOrEqual(20)
	expect(new Set(activities.map(({ name }) => name)).size).toBe(activities.length)
	expect(activities.filter(({ repeats, start, end }) => end - start < 900 || end >= PERIODS[repeats])).toEqual([])
}

test.each([
	['any 35 times or fewer are exact', fc.oneof(timesOf(0, 8), timesOf(0, 35), timesOf(30, 35)), 0],
	['times on a five-minute grid are exact', timesOf(36, 120).map((times) => times.map((time) => (time * 5) % 1440)), 0],
	['other times are at most four minutes late', timesOf(36, 120), 4],
])('activities keep to the limits of iOS and wake every quarter of an hour, and %s', (_, times, mostMinutesLate) => {
	const property = fc.property(times, (edges) => {
		const activities = activitiesFor(edges.map((minute) => minute * 60))
		expectAllowed(activities)
		expect(worstDelay(MINUTES, activities)).toBeLessThanOrEqual(14)
		expect(worstDelay(edges, activities)).toBeLessThanOrEqual(mostMinutesLate)
	})
	fc.assert(property, { seed: 7, numRuns: mostMinutesLate > 0 ? 50 : 200 })
})

test('the required activities alone end every break at the first use after it, however many schedules there are', () => {
	const endsOf = (step, maxLength) =>
		fc.tuple(fc.nat(1439), fc.constantFrom(60, 1200, 3600)).chain(([minute, spread]) =>
			fc.uniqueArray(
				fc.nat(spread / step).map((count) => (minute * 60 + count * step) % 86_400),
				{ minLength: 1, maxLength },
			),
		)
	const breaks = fc.oneof(endsOf(1, MOST_EXACT_BREAKS), endsOf(60, 20))
	const property = fc.property(
		timesOf(0, 100),
		breaks,
		fc.integer({ min: 1, max: 3600 }),
		fc.nat(7200),
		(edges, ends, before, after) => {
			const activities = activitiesFor(
				edges.map((minute) => minute * 60),
				ends,
			)
			expectAllowed(activities)
			expect(worstDelay(edges, activities)).toBeLessThanOrEqual(4)
			const required = activities.filter((activity) => activity.required)
			for (const end of ends.map((second) => second + 86_400)) {
				for (const [last, next] of [
					[end - 1, end],
					[end - before, end + after],
				]) {
					expect(underWayAt(required, next / 60)).not.toBe(underWayAt(required, last / 60))
				}
			}
		},
	)
	fc.assert(property, { seed: 7, numRuns: 200 })
})
