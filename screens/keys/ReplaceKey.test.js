import { screen } from '@testing-library/react-native'

import {
	button,
	expectState,
	OTHER_TAG,
	relaunchApp,
	startWithBlocks,
	storedCodes,
	unlockWith,
	WRONG_KEY,
} from '../../testing/keySteps'
import { confirm, phone, press, type } from '../../testing/startApp'
import { TAG } from '../../testing/storeSteps'

const openList = async () => {
	await press('Settings')
	await press('Re-register key')
}

const startReplacing = async (block) => {
	const [{ key }] = await startWithBlocks(block)
	await openList()
	await press('Work')
	if (block.blocking) await press('Scan the old key')
	return key
}

const newCodeBeside = async (old) => (await storedCodes()).find((code) => code !== old)

const saveTag = async (id) => {
	await phone.tapTag(id)
	await phone.tapTag(id)
	await press('Save')
	await press('Home')
}

const saveCode = async (code) => {
	await press('Scan to confirm')
	await phone.showCode(code)
	await press('Save')
	await press('Home')
}

test('a Location block has no key to replace', async () => {
	await startWithBlocks({ method: 'LOCATION' })
	await openList()
	expect(screen.getByText('No keys yet')).toBeOnTheScreen()
})

test('a blocking block needs its old tag first, goes on blocking, and then takes only the new tag', async () => {
	await startReplacing({ blocking: true })
	await phone.tapTag(OTHER_TAG)
	expect(screen.getByText(WRONG_KEY)).toBeOnTheScreen()
	await phone.tapTag(TAG)
	await saveTag(OTHER_TAG)
	expectState('Work', 'Blocking')

	await unlockWith('Work', TAG)
	expect(screen.getByText(WRONG_KEY)).toBeOnTheScreen()
	await phone.tapTag(OTHER_TAG)
	expectState('Work', 'Unlocked')
})

test('an idle block’s new code survives a kill, and replaces the old one once saved', async () => {
	const old = await startReplacing({ method: 'QR' })
	const code = await newCodeBeside(old)
	await relaunchApp()
	await saveCode(code)
	expect(await storedCodes()).toEqual([code])
})

test('leaving the flow drops the proof and the new code', async () => {
	const old = await startReplacing({ method: 'QR', blocking: true })
	await phone.showCode(old)
	expect(screen.getByTestId('key-code')).toBeOnTheScreen()
	await press('Back')
	expect(await storedCodes()).toEqual([old])
	await press('Work')
	expect(screen.getByText('Old key first')).toBeOnTheScreen()
})

test('leaving the app hides the new code, and the old key brings the same one back', async () => {
	const old = await startReplacing({ method: 'QR', blocking: true })
	await phone.showCode(old)
	const code = await newCodeBeside(old)
	await phone.leaveApp()
	await phone.openApp()
	expect([screen.queryByTestId('key-code'), button('Share')]).toEqual([null, null])

	await press('Scan the old key')
	await phone.showCode(old)
	await saveCode(code)
	await unlockWith('Work', code)
	expectState('Work', 'Unlocked')
})

test('a blocking block’s new code is resumed from Home after a kill, behind the old key', async () => {
	const old = await startReplacing({ method: 'QR', blocking: true })
	await phone.showCode(old)
	const code = await newCodeBeside(old)
	await relaunchApp()
	await press('Finish set-up')
	await press('Scan the old key')
	await phone.showCode(old)
	await saveCode(code)
	expect(await storedCodes()).toEqual([code])
})

test('with the old key lost, an emergency unblock leads on to the new one', async () => {
	await startReplacing({ blocking: true })
	await press('Emergency unblock (3 left)')
	await type('Type UNLOCK', 'UNLOCK')
	await confirm()
	await saveTag(OTHER_TAG)
	await press('Block Now')
	await unlockWith('Work', OTHER_TAG)
	expectState('Work', 'Unlocked')
})
