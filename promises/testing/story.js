import fc from 'fast-check'

import { peek } from '../../preview/phone/peek'
import { phone } from '../../preview/phone/phone'
import { PHONE_STEPS, ZONES } from './phoneSteps'
import { Trial } from './Trial'
import { USER_STEPS } from './userSteps'

const kill = fc.tuple(fc.constantFrom(1, 1, 2, 3, 4, 5, 6), fc.constantFrom('before', 'after'))

const mishap = fc.oneof(
	{ weight: 16, arbitrary: fc.constant(undefined) },
	{ weight: 3, arbitrary: fc.record({ kill }) },
	{ weight: 1, arbitrary: fc.constant({ fault: 'planWrites' }) },
)

const APP_STEPS = {
	quit: { inputs: {}, run: (trial) => trial.leave(phone.quitApp) },
	leave: { inputs: {}, run: (trial) => trial.leave(phone.leaveApp) },
	/** The app takes in what happened without it, but cannot store that at first. */
	openUnsaved: {
		inputs: {},
		run: async (trial) => {
			await phone.setFault('planWrites', true)
			await trial.open()
			await phone.setFault('planWrites', null)
			await trial.happen(() => phone.advance(0))
		},
	},
	/** The app is killed while it takes in what happened without it. */
	openAndDie: {
		inputs: { kill },
		run: async (trial, inputs) => {
			await phone.killAtWrite(...inputs.kill)
			await trial.watch(phone.openApp)
			await phone.killAtWrite(null)
			trial.count(peek.isAppOpen() ? 'opened' : 'killed on opening')
			await trial.open()
		},
	},
}

const STEPS = { ...USER_STEPS, ...PHONE_STEPS, ...APP_STEPS }

const stepOf = (step, more) => fc.record({ step: fc.constant(step), ...STEPS[step].inputs, ...more })

const anyOf = (steps, more) =>
	fc.oneof(...Object.entries(steps).map(([step, { weight }]) => ({ weight, arbitrary: stepOf(step, more) })))

const listOf = (arbitrary, maxLength) => fc.array(arbitrary, { maxLength, size: 'max' })

/** Steps come in scenes, so that much can happen while the app stays closed. */
const scene = fc.oneof(
	{ weight: 10, arbitrary: listOf(anyOf(USER_STEPS, { mishap }), 4) },
	{ weight: 5, arbitrary: listOf(anyOf(PHONE_STEPS), 3) },
	{
		weight: 3,
		arbitrary: fc
			.tuple(
				fc.oneof(stepOf('quit'), stepOf('leave')),
				listOf(anyOf(PHONE_STEPS), 12),
				listOf(fc.oneof(stepOf('openAndDie'), stepOf('openUnsaved')), 1),
			)
			.map((parts) => parts.flat()),
	},
)

/** A phone's life. Each begins shortly before the clocks change in one of the zones. */
export const story = fc.record({
	now: fc.constantFrom('2027-03-13T22:00:00Z', '2027-03-27T20:00:00Z', '2027-04-03T09:00:00Z', '2027-11-07T03:00:00Z'),
	zone: fc.constantFrom(...ZONES),
	blocks: listOf(stepOf('create'), 4),
	scenes: listOf(scene, 100),
})

/** Plays a story, checking after every step. A failure lists the steps that led to it. */
export const play = async ({ blocks, scenes, ...start }, tally) => {
	const trial = await Trial.start(start, tally)
	try {
		for (const inputs of [...blocks, ...scenes.flat()]) {
			trial.log.push(`${new Date(peek.now() * 1000).toISOString()} ${JSON.stringify(inputs)}`)
			if (inputs.step in USER_STEPS && !trial.inFront) {
				await trial.open()
			}
			const { checks } = trial
			await STEPS[inputs.step].run(trial, inputs)
			trial.count(trial.checks > checks ? 'steps' : 'nothing to act on')
		}
		await trial.finish()
	} catch (error) {
		error.message = [error.message, `In ${start.zone}:`, ...trial.log].join('\n')
		throw error
	}
}
