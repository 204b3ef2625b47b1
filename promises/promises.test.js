import fc from 'fast-check'

import { report } from './testing/report'
import { play, story } from './testing/story'

const STEPS = Number(process.env.PROMISE_STEPS ?? 40_000)
const SEED = Number(process.env.PROMISE_SEED ?? 1)
const A_DAY_MS = 86_400_000

/** A generator that stopped reaching one of these would prove nothing about it. */
const MUST_REACH = [
	...['KEY', 'RETURNED', 'SCHEDULE_END', 'EMERGENCY', null].map((reason) => `ended ${reason}`),
	...[
		['wrongKey', 'wrongProof', 'wrongWord', 'noneLeft'],
		['changeApps', 'changeMethod', 'changePlace', 'changeKey', 'newCode', 'showCode'],
		['deleteBlock', 'eraseAll', 'switchOff', 'cutWindow'],
		['unconfirmed', 'poorPlace', 'voidApps', 'emptySchedule', 'endless'],
	]
		.flat()
		.map((ground) => `refused ${ground}`),
	'new key while blocking',
	'killed before a write',
	'killed after a write',
	'killed on opening',
]

test(
	'whatever the user and the phone do, there is no way out by taps alone and no lock-out',
	async () => {
		// redux-persist logs every write that the stories make fail.
		jest.spyOn(console, 'error').mockImplementation(() => {})
		const tally = { steps: 0 }
		const property = fc.asyncProperty(fc.limitShrink(story, 300), (given) => play(given, tally))
		for (let round = 0; tally.steps < STEPS; round += 1) {
			await fc.assert(property, { seed: SEED * 1_000_000 + round, numRuns: 10, unbiased: true })
			console.error.mockClear()
		}
		report('Reached', tally)
		expect(MUST_REACH.filter((name) => !(tally[name] >= 10))).toEqual([])
	},
	A_DAY_MS,
)
