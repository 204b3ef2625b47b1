import fc from 'fast-check'

import { HOME, metresFrom } from '../../testing/storeSteps'
import { distanceBetween } from '../enforcer/place'
import { centreOf, freshOf, poorAccuracyOf, positionOf, withFix } from './trail'

const NOW = 1000

/** Each reading is `[metres north of home, accuracy, seconds from now]`. All arrive now. */
const trailOf = (...readings) =>
	readings.reduce(
		(trail, [metres, accuracy = 10, seconds = 0]) =>
			withFix(trail, { ...metresFrom(HOME, metres, accuracy), at: NOW + seconds }, NOW),
		[],
	)

const metresOf = (fix) => fix && Math.round(distanceBetween(fix, HOME))

test.each([
	['one fix is not enough', [[0]], null, null],
	['two that agree are, in the same second too', [[0], [3]], 3, 3],
	[
		'the most accurate is the centre, and the latest the position',
		[
			[0, 30],
			[4, 5],
			[8, 20],
		],
		8,
		4,
	],
	['a stray is neither, however accurate it claims to be', [[0], [0], [400, 5]], 0, 0],
	['nor is one that comes first', [[400, 5], [0], [0]], 0, 0],
	[
		'nor one after a silence long enough for a train',
		[
			[0, 10, -15],
			[0, 10, -14],
			[900, 5],
		],
		0,
		0,
	],
	['nor one back where the phone has been', [[0, 5], [0, 5], [500], [500], [0, 5]], 500, 500],
	['a jump that a train could make is no centre', [[0], [0], [90, 5]], 90, 0],
	['a train has a position and no centre', [[0, 10, -2], [80, 10, -1], [160]], 160, null],
	[
		'after a move, a better fix from before it does not count',
		[
			[0, 5],
			[0, 5],
			[100, 30],
			[100, 30],
		],
		100,
		100,
	],
	[
		'an older fix is dropped, though it is better',
		[
			[0, 30],
			[0, 30],
			[20, 5, -5],
		],
		0,
		0,
	],
	[
		'so are stale ones',
		[
			[0, 10, -20],
			[0, 10, -20],
		],
		null,
		null,
	],
	[
		'and ones with no valid accuracy',
		[
			[0, -1],
			[0, -1],
		],
		null,
		null,
	],
	['a fix stamped ahead shuts none out', [[900, 10, 4], [0], [0]], 0, 0],
	[
		'rough fixes are never shown',
		[
			[0, 101],
			[0, 101],
		],
		null,
		null,
	],
	[
		'and support nothing',
		[
			[0, 800],
			[400, 5],
			[0, 800],
		],
		null,
		null,
	],
	['a poor signal leaves the last good fix standing', [[0], [0], [50, 250], [50, 250]], 0, 0],
	['unless it shows that the phone has gone', [[0], [0], [5000, 250], [5000, 250]], null, null],
])('%s', (_title, readings, position, centre) => {
	const trail = trailOf(...readings)
	expect([metresOf(positionOf(trail)), metresOf(centreOf(trail))]).toEqual([position, centre])
})

test('the signal is poor while the latest fixes are', () => {
	const trails = [trailOf(), trailOf([0, 800]), trailOf([0], [0], [0, 250]), trailOf([0, 250], [0, 100])]
	expect(trails.map(poorAccuracyOf)).toEqual([null, 800, 250, null])
})

test('a trail runs out, and starts again after the clock is set back', () => {
	const trail = trailOf([0], [0])
	expect(freshOf(trail, NOW + 19)).toHaveLength(2)
	expect(freshOf(trail, NOW + 20)).toEqual([])
	const fix = { ...HOME, accuracy: 10, at: NOW - 3600 }
	expect(withFix(trail, fix, fix.at)).toEqual([fix])
})

test('no lone stray becomes the centre or the position of a phone that stands still', () => {
	const whole = (min, max) => fc.integer({ min, max })
	const seconds = fc.record({
		accuracy: whole(5, 65),
		bearing: whole(0, 359),
		wait: whole(0, 12),
		stray: fc.option(fc.tuple(whole(300, 30_000), whole(5, 65), whole(0, 359)), { freq: 2 }),
	})
	fc.assert(
		fc.property(fc.array(seconds, { minLength: 5, maxLength: 30 }), (readings) => {
			let [trail, now] = [[], NOW]
			for (const { accuracy, bearing, wait, stray } of readings) {
				now += wait
				for (const fix of [metresFrom(HOME, accuracy - 1, accuracy, bearing), stray && metresFrom(HOME, ...stray)]) {
					trail = fix ? withFix(trail, { ...fix, at: now }, now) : trail
					expect(Math.max(metresOf(centreOf(trail)), metresOf(positionOf(trail)))).toBeLessThanOrEqual(65)
				}
			}
		}),
		{ seed: 15, numRuns: 200 },
	)
})
