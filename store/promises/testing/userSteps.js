import fc from 'fast-check'

import { peek } from '../../../preview/phone/peek'
import { appsOf, blockOf } from '../../../testing/storeSteps'
import * as blocks from '../../blocks'
import { makeCode, openSavedCode } from '../../codes'
import { eraseAll, finishOnboarding, setPref } from '../../prefs'
import { deleteSchedule, saveSchedule } from '../../schedules'
import * as acts from './model/acts'
import { offsetAt } from './model/calendar'
import { isBlocking } from './model/world'

// What a user can do in the app. Each step has a weight, its random inputs and a `run(trial, inputs)`. Inputs name a
// block, a key or a schedule by a number, which is wrapped round whatever exists by then.

const MOST_BLOCKS = 4
const MOST_SCHEDULES = 6

const index = fc.nat(59)
const pick = (list, number) => list[number % list.length]
const oneIn = (times) => index.map((number) => number % times === times - 1)

const block = {
	method: fc.constantFrom('NFC', 'QR', 'LOCATION'),
	apps: fc.subarray(['Arcade', 'Chatter', 'Clips', 'Maps', 'News', 'Radio'], { minLength: 1, maxLength: 3 }),
	tag: fc.constantFrom('04A1B2C3D4E580', '04112233445566', '04998877665544'),
	radius: fc.constantFrom(55, 145, 415),
}

/** Goes through key set-up, and gives the evidence for the store and the same for the model. */
const SET_UP = {
	NFC: (_trial, _form, { tag }) => [{ reads: [tag, tag] }, { key: tag }],
	QR: async (trial, form) => {
		const code = await trial.attempt(makeCode(form), (model) => acts.makeCode(model, form.id))
		return code ? [{ scanned: code.text }, { key: code.text }] : []
	},
	LOCATION: ({ position }, _form, { radius }) => [
		{ radius, fix: { ...position, at: peek.now() } },
		{ place: { ...position, radius } },
	],
}

const blockNow = (trial, { id }, { mishap }) =>
	trial.attempt(blocks.blockNow(id), (model) => acts.blockNow(model, id), mishap)

const prove = (trial, { id }, scan) =>
	trial.attempt(blocks.proveKey(id, scan), (model) => acts.proveKey(model, id, scan))

const save = async (trial, old, inputs) => {
	const { id, name, method } = { ...old, ...inputs.change }
	const apps = inputs.newApps && trial.model.access && inputs.apps
	const { appSelection, appCounts, grant } = apps ? appsOf(trial.app, apps) : blockOf(trial.app, id)
	const form = { id, name, method, appSelection, appCounts, grant }
	const [evidence, given] = inputs.newKey ? await SET_UP[method](trial, form, inputs) : []
	trial.keys.push(...(given?.key ? [given.key] : []))
	if (inputs.startsMeanwhile) {
		await blockNow(trial, old, {})
	}
	const edit = { id, name, method, ...(apps && { apps }), ...given }
	const wasBlocking = trial.model.blocks.some((other) => other.id === id && isBlocking(other))
	const saved = await trial.attempt(blocks.saveBlock(form, evidence), (m) => acts.saveBlock(m, edit), inputs.mishap)
	if (saved && wasBlocking && edit.key) {
		trial.count('new key while blocking')
	}
}

/** A step on one block, two times in three a blocking one. */
const onBlock = (weight, inputs, run) => ({
	weight,
	inputs: { which: index, anyBlock: oneIn(3), ...inputs },
	run: (trial, given) => {
		const blocking = given.anyBlock ? [] : trial.model.blocks.filter(isBlocking)
		const chosen = pick(blocking.length > 0 ? blocking : trial.model.blocks, given.which)
		return chosen && run(trial, chosen, given)
	},
})

const scan = (trial, { id }, text, mishap) =>
	trial.attempt(blocks.unlock(id, text), (model) => acts.unlock(model, id, text), mishap)

const putSchedule = (trial, id, next, mishap) =>
	trial.attempt(next ? saveSchedule(next) : deleteSchedule(id), (model) => acts.putSchedule(model, id, next), mishap)

const onSchedule = (weight, inputs, edit) => ({
	weight,
	inputs: { which: index, ...inputs },
	run: (trial, given) => {
		const old = pick(trial.model.schedules, given.which)
		return old && putSchedule(trial, old.id, edit(old, given, trial.model), given.mishap)
	},
})

const minuteOfDay = (minutes) => (minutes + 2880) % 1440
const weekdays = fc.oneof(fc.constant([0, 1, 2, 3, 4, 5, 6]), fc.subarray([0, 1, 2, 3, 4, 5, 6]))
const shift = fc.constantFrom(0, 0, 30, -30, 120, -120, 7, 720)

export const USER_STEPS = {
	create: {
		weight: 5,
		inputs: block,
		run: (trial, inputs) =>
			trial.model.access &&
			trial.model.blocks.length < MOST_BLOCKS &&
			save(
				trial,
				{ id: `b${trial.log.length}`, name: 'Work', method: inputs.method },
				{ ...inputs, newApps: true, newKey: true },
			),
	},
	rename: onBlock(1, {}, (trial, old, inputs) =>
		save(trial, old, { ...inputs, change: { name: `No. ${inputs.which}` } }),
	),
	chooseApps: {
		weight: 5,
		inputs: { which: index, apps: block.apps },
		run: (trial, inputs) => {
			const old = trial.model.blocks.find(({ apps }) => !apps) ?? pick(trial.model.blocks, inputs.which)
			return old && save(trial, old, { ...inputs, newApps: true })
		},
	},
	changeMethod: onBlock(3, { ...block, unconfirmed: oneIn(5), proved: oneIn(2) }, async (trial, old, inputs) => {
		await (inputs.proved && old.key && prove(trial, old, old.key))
		await save(trial, old, { ...inputs, change: { method: inputs.method }, newKey: !inputs.unconfirmed })
	}),
	registerAgain: onBlock(4, { ...block, startsMeanwhile: oneIn(3), proved: oneIn(3) }, async (trial, old, inputs) => {
		await (inputs.proved && old.key && prove(trial, old, old.key))
		await save(trial, old, { ...inputs, newKey: true })
	}),
	prove: onBlock(3, { key: index, wrong: oneIn(3) }, (trial, old, { key, wrong }) =>
		prove(trial, old, (!wrong && old.key) || pick(trial.keys, key)),
	),
	showCode: onBlock(1, {}, (trial, { id }) => trial.attempt(openSavedCode(id), (model) => acts.showCode(model, id))),
	deleteBlock: onBlock(1, {}, (trial, { id }, { mishap }) =>
		trial.attempt(blocks.deleteBlock(id), (model) => acts.deleteBlock(model, id), mishap),
	),
	blockNow: onBlock(5, { anyBlock: fc.constant(true) }, blockNow),
	rightKey: onBlock(8, {}, (trial, old, { mishap }) => old.key && scan(trial, old, old.key, mishap)),
	anyKey: onBlock(3, { key: index }, (trial, old, { key, mishap }) => scan(trial, old, pick(trial.keys, key), mishap)),
	emergency: onBlock(
		7,
		{ typed: fc.constantFrom('UNLOCK', 'UNLOCK', 'UNLOCK', ' UNLOCK ', 'unlock') },
		(trial, { id }, { typed, mishap }) =>
			trial.attempt(blocks.unlockInEmergency(id, typed), (model) => acts.unlockInEmergency(model, id, typed), mishap),
	),
	addSchedule: onBlock(
		6,
		{ weekdays, shift, length: fc.constantFrom(0, 5, 30, 60, 120, 480, 720, 1410, 1439) },
		(trial, { id: blockId }, inputs) => {
			const { at, zone, schedules } = trial.model
			const startMin = minuteOfDay((Math.floor((at + offsetAt(zone, at)) / 1800) % 48) * 30 + inputs.shift)
			const id = `s${trial.log.length}`
			const endMin = minuteOfDay(startMin + inputs.length)
			const next = { id, blockId, weekdays: inputs.weekdays, startMin, endMin, enabled: true }
			return schedules.length < MOST_SCHEDULES && putSchedule(trial, id, next, inputs.mishap)
		},
	),
	moveSchedule: onSchedule(4, { start: shift, end: shift }, (old, { start, end }) => ({
		...old,
		startMin: minuteOfDay(old.startMin + start),
		endMin: minuteOfDay(old.endMin + end),
	})),
	changeDays: onSchedule(1, { weekdays }, (old, inputs) => ({ ...old, weekdays: inputs.weekdays })),
	toggleSchedule: onSchedule(2, {}, (old) => ({ ...old, enabled: !old.enabled })),
	reassignSchedule: onSchedule(1, { to: index }, (old, { to }, model) => ({
		...old,
		blockId: pick(model.blocks, to).id,
	})),
	deleteSchedule: onSchedule(2, {}, () => null),
	setSwitch: {
		weight: 2,
		inputs: { name: fc.constantFrom('denyAppRemoval', 'automaticClock'), value: fc.boolean() },
		run: (trial, { name, value, mishap }) =>
			trial.attempt(setPref(name, value), (model) => acts.setSwitch(model, name, value), mishap),
	},
	eraseAll: {
		weight: 1,
		inputs: {},
		run: async (trial, { mishap }) => {
			// Before onboarding the app needs its own storage to open, and nothing can be blocking then.
			await trial.attempt(eraseAll(), acts.eraseAll, trial.faults.storageReads ? {} : mishap)
			await trial.app.dispatch(finishOnboarding())
		},
	},
}
