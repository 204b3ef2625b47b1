import { screen } from '@testing-library/react-native'

import { phone as barePhone } from '../preview/phone/phone'
import { blockNow } from '../store/blocks'
import { blockRow, phone, pickApps, press, startApp, type } from './startApp'
import { addBlock, addSchedule, startOnboarded } from './storeSteps'

export const WRONG_KEY = "This isn't the key for this block."
export const OTHER_TAG = '04F7E6D5C4B381'

/**
 * Opens the app on Home with these blocks, and gives each one's `id` and `key`. Besides the options of `addBlock`, a
 * block takes `blocking`, and a daily `schedule` such as "10:00-11:00".
 */
export const startWithBlocks = async (...blocks) => {
	const app = await startOnboarded()
	const added = []
	for (const { blocking, schedule, ...options } of blocks) {
		const block = await addBlock(app, options)
		if (schedule) await addSchedule(app, block.id, schedule)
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

/** Presses Unlock on a row of Home and presents a tag's id or a code's text. */
export const unlockWith = async (name, key) => {
	await press('Unlock', blockRow(name))
	await (key.startsWith('blk:') ? phone.showCode(key) : phone.tapTag(key))
}
