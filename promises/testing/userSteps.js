import fc from 'fast-check'

import { peek } from '../../preview/phone/peek'
import { phone } from '../../preview/phone/phone'
import { appsOf, blockOf } from '../../testing/storeSteps'
import * as blocks from '../../store/blocks'
import { makeCode, openSavedCode } from '../../store/codes'
import { eraseAll, finishOnboarding, setPref } from '../../store/prefs'
import { index, onBlock, oneIn, pick } from './choices'
import * as acts from './model/acts'
import { isBlocking } from './model/world'
import { setScreenTime } from './phoneSteps'
import { SCHEDULE_STEPS } from './scheduleSteps'

const MOST_BLOCKS = 4

const block = {
	method: fc.constantFrom('NFC', 'QR', 'LOCATION'),
	apps: fc.subarray(['Arcade', 'Chatter', 'Clips', 'Maps', 'News', 'Radio'], { minLength: 1, maxLength: 3 }),
	tag: fc.constantFrom('04A1B2C3D4E580', '04112233445566', '04998877665544'),
	radius: fc.constantFrom(55, 145, 415),
}

/** Goes through key set-up, and gives the evidence for the store and the same for the model. */
const SET_UP = {
	NFC: (_trial, _form, { tag, botched, which }) =>
		botched
			? [{ reads: pick([[tag], [tag, '04000000000001'], ['08EC947F', '08EC947F'], ['', '']], which) }, { botched }]
			: [{ reads: [tag, tag] }, { key: tag }],
	QR: async (trial, form, { botched, which }) => {
		const code = await trial.attempt(makeCode(form), (model) => acts.makeCode(model, form.id))
		if (!code) {
			return []
		}
		return botched ? [{ scanned: pick(trial.keys, which) }, { botched }] : [{ scanned: code.text }, { key: code.text }]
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

/** What can come between filling in the editor and saving. */
const MEANWHILE = {
	blockStarts: (trial, old) => blockNow(trial, old, {}),
	userLeaves: async (trial) => {
		await trial.leave(phone.leaveApp)
		await trial.open()
	},
	accessIsLost: async (trial) => {
		await setScreenTime(trial, false)
		await setScreenTime(trial, true)
	},
}

const save = async (trial, old, inputs) => {
	const { id, name, method } = { ...old, ...inputs.change }
	const apps = inputs.newApps && trial.model.access && inputs.apps
	const { appSelection, appCounts, grant } = apps ? appsOf(trial.app, apps) : blockOf(trial.app, id)
	const form = { id, name, method, appSelection, appCounts, grant }
	const [evidence, given] = inputs.newKey ? await SET_UP[method](trial, form, inputs) : []
	trial.keys.push(...(given?.key ? [given.key] : []))
	await MEANWHILE[inputs.meanwhile]?.(trial, old)
	const voided = inputs.meanwhile === 'accessIsLost'
	const edit = { id, name, method, ...(apps && { apps: voided ? null : apps }), ...given }
	const wasBlocking = trial.model.blocks.some((other) => other.id === id && isBlocking(other))
	const saved = await trial.attempt(blocks.saveBlock(form, evidence), (m) => acts.saveBlock(m, edit), inputs.mishap)
	if (saved && wasBlocking && edit.key) {
		trial.count('new key while blocking')
	}
}

const scan = (trial, { id }, text, mishap) =>
	trial.attempt(blocks.unlock(id, text), (model) => acts.unlock(model, id, text), mishap)

/** What a user can do in the app. */
export const USER_STEPS = {
	...SCHEDULE_STEPS,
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
		inputs: { which: index, apps: block.apps, meanwhile: oneIn(20).map((lost) => lost && 'accessIsLost') },
		run: (trial, inputs) => {
			const old = trial.model.blocks.find(({ apps }) => !apps) ?? pick(trial.model.blocks, inputs.which)
			return old && save(trial, old, { ...inputs, newApps: true })
		},
	},
	changeMethod: onBlock(4, { ...block, unconfirmed: oneIn(5), proved: oneIn(2) }, async (trial, old, inputs) => {
		await (inputs.proved && old.key && prove(trial, old, old.key))
		await save(trial, old, { ...inputs, change: { method: inputs.method }, newKey: !inputs.unconfirmed })
	}),
	registerAgain: onBlock(
		6,
		{
			...block,
			meanwhile: fc.constantFrom(null, null, 'blockStarts', 'userLeaves'),
			botched: oneIn(4),
			proved: oneIn(2),
		},
		async (trial, old, inputs) => {
			await (inputs.proved && old.key && prove(trial, old, old.key))
			await save(trial, old, { ...inputs, newKey: true })
		},
	),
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
