import { screen } from '@testing-library/react-native'

import { phone as barePhone } from '../preview/phone/phone'
import { blockNow, saveNeedsKey } from '../store/blocks'
import { blockRow, confirm, phone, pickApps, press, startApp, type } from './startApp'
import { addBlock, addSchedule, scanOf, startOnboarded } from './storeSteps'

export const WRONG_KEY = "This isn't the key for this block."
export const OTHER_TAG = '04F7E6D5C4B381'

/**
 * Opens the app on Home with these blocks, and gives each one's `id` and `key`. Besides the options of `addBlock`, a
 * block takes `blocking`, `needsKey`, and a daily `schedule` such as "10:00-11:00".
 */
export const startWithBlocks = async (...blocks) => {
	const app = await startOnboarded()
	const added = []
	for (const { blocking, needsKey, schedule, ...options } of blocks) {
		const block = await addBlock(app, options)
		if (schedule) await addSchedule(app, block.id, schedule)
		if (needsKey) await app.dispatch(saveNeedsKey(block.id, true))
		if (blocking) await app.dispatch(blockNow(block.id))
		added.push(block)
	}
	await barePhone.quitApp()
	await startApp()
	return added
}

/** From Home to the key set-up of a new block. */
export const startBlock = async (method, name = 'Work') => {
	await press('Create')
	await type('Name', name)
	await pickApps('Clips')
	await press(method)
	await press('Next')
}

export const relaunchApp = async () => {
	await phone.quitApp()
	await phone.openApp()
}

/** The codes in the keychain. Jest draws nothing, so this stands in for reading one off the screen. */
export const storedCodes = async () => Object.values((await phone.dump()).keychain)

export const button = (name) => screen.queryByRole('button', { name })

export const expectState = (name, state) => expect(blockRow(name).getByText(state)).toBeOnTheScreen()

export const expectText = (text) => expect(screen.getByText(text)).toBeOnTheScreen()

/** Holds a tag, a code or a barcode to the open reader. */
export const scan = (key) => (scanOf(key).reader === 'tag' ? phone.tapTag(key) : phone.showCode(key))

/** Presses Unlock on a row of Home and scans. */
export const unlockWith = async (name, key) => {
	await press('Unlock', blockRow(name))
	await scan(key)
}

/** Takes up a refusal's offer and scans. */
export const presentKey = async (key) => {
	await press('Use key')
	await scan(key)
}

/** From Unlock, through Emergency. */
export const spendEmergency = async () => {
	await press(/^Emergency unblock/)
	await type('Type UNLOCK', 'UNLOCK')
	await confirm()
}
