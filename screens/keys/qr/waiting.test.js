import { screen, within } from '@testing-library/react-native'

import {
	button,
	edit,
	expectState,
	expectText,
	expectTitle,
	readCode,
	relaunchApp,
	saveNewKey,
	startBlock,
	startKey,
	startWithBlocks,
	storedCodes,
} from '../../../testing/keySteps'
import { confirm, flip, phone, pickApps, press, type } from '../../../testing/startApp'
import { HOME, TAG } from '../../../testing/storeSteps'

const banner = (name) => within(screen.getByTestId(`setup:${name}`))
const finish = async (name, code) => {
	await press('Finish set-up', banner(name))
	await saveNewKey(code)
}

const putOff = async () => {
	const code = await readCode()
	await press('Finish later')
	return code
}

const putOffNewBlock = async (name) => {
	await startBlock('QR', name)
	return putOff()
}

const putOffNewMethod = async () => {
	await edit()
	await press('QR')
	await press('Next')
	return putOff()
}

test('a picture saved today is printed tomorrow, with the app in use meanwhile', async () => {
	await startWithBlocks()
	await startBlock('QR', 'Evening')
	await press('Save Image')
	const code = await putOff()
	expectTitle('Home')
	await phone.quitApp()
	await phone.advance(24 * 3600)
	await phone.openApp()
	expectTitle('Home')
	await finish('Evening', code)
	expectState('Evening', 'Idle')
	expect(button('Finish set-up')).toBeNull()
})

test('going back to Home keeps the set-up too, and asks only about edits made since', async () => {
	await startWithBlocks()
	await startBlock('QR', 'Evening')
	const code = await readCode()
	await press('Back')
	await press('Back')
	await relaunchApp()

	await press('Finish set-up')
	await press('Back')
	expect(screen.getByLabelText('Name')).toHaveDisplayValue('Evening')
	await type('Name', 'Night')
	await press('Back')
	expectText(/still waits on Home/)
	await confirm()
	await finish('Evening', code)
	expectState('Evening', 'Idle')
})

test('a set-up that the app was closed on gives way to Home while anything is blocking', async () => {
	await startWithBlocks({ blocking: true })
	await startBlock('QR', 'Evening')
	const code = await readCode()
	await relaunchApp()
	await finish('Evening', code)
	expectState('Evening', 'Idle')
})

test('set-ups of two new blocks and a saved one wait side by side', async () => {
	await startWithBlocks({})
	const evening = await putOffNewBlock('Evening')
	const study = await putOffNewBlock('Study')
	await edit()
	await startKey('QR')
	const spare = await putOff()
	expectTitle('Edit block')
	await type('Name', 'Office')
	await press('Save')
	await relaunchApp()

	await finish('Study', study)
	await finish('Office', spare)
	await finish('Evening', evening)
	expect((await storedCodes()).sort()).toEqual([evening, study, spare].sort())
	expectText('Unlocks with your tag or your code')
})

test('Edit lists a waiting spare, and finishing it comes back there', async () => {
	await startWithBlocks({})
	await edit()
	await startKey('QR')
	const code = await putOff()
	await press('New code')
	await saveNewKey(code)
	expect([button('New code'), Boolean(button('Printed code'))]).toEqual([null, true])
})

const putOffWithApps = async () => {
	await startWithBlocks({})
	await edit()
	await pickApps('News')
	await press('QR')
	await press('Next')
	const code = await putOff()
	await edit()
	return code
}

test('finishing a change of method keeps its own edits and those saved since', async () => {
	const code = await putOffWithApps()
	await type('Name', 'Study')
	await flip('Changes need the key')
	await press('Save')

	await press('Finish set-up')
	await press('Use key')
	await phone.tapTag(TAG)
	await saveNewKey(code)
	await edit('Study')
	expectText('2 apps')
	expect(screen.getByRole('switch', { name: 'Changes need the key' })).toBeChecked()
})

describe('a change of method that waits with other edits', () => {
	test('is asked about before its code becomes a spare, and can be kept', async () => {
		const code = await putOffWithApps()
		await startKey('QR')
		expectText(/also changed its apps/)
		await press('Keep those changes')
		await relaunchApp()
		await finish('Work', code)
		expectText(/^2 apps/)
	})

	test('gives its code up as a spare once the edits are discarded', async () => {
		const code = await putOffWithApps()
		await startKey('QR')
		await press('Discard those changes')
		await saveNewKey(code)
		await press('Back')
		expectText(/^1 app/)
		expectText('Unlocks with your tag or your code')
	})

	test('hands its edits to a change of method that is begun afresh', async () => {
		const code = await putOffWithApps()
		await press('QR')
		expectText('2 apps')
		await press('Next')
		await saveNewKey(code)
		expectText(/^2 apps/)
	})
})

test('a code that waits for what has become a Location block is offered as a change of method', async () => {
	await startWithBlocks({})
	const code = await putOffNewMethod()
	await phone.moveTo(HOME)
	await edit()
	await press('Location')
	await press('Next')
	await press('Use current location')
	await press('Save')
	expectText(/Until then the block unlocks at its place/)
	await finish('Work', code)
	expectText('Unlocks with your code')
})

test('a name that was taken meanwhile is refused at Save, and the same code serves under another', async () => {
	await startWithBlocks()
	const code = await putOffNewBlock('Work')
	await startBlock('NFC', 'Work')
	await saveNewKey(TAG)
	await finish('Work', code)
	expect(screen.getByRole('alert')).toHaveTextContent(/already have a block named/)
	await press('Edit the block')
	await type('Name', 'Study')
	await press('Next')
	await saveNewKey(code)
	expectState('Study', 'Idle')
})

test('a set-up is discarded only after a question, with its secret and no other', async () => {
	await startWithBlocks()
	const kept = await putOffNewBlock('Study')
	await putOffNewBlock('Evening')
	await press('Dismiss', banner('Evening'))
	await press('Cancel')
	expect(await storedCodes()).toHaveLength(2)
	await press('Dismiss', banner('Evening'))
	await confirm()
	expect([screen.queryByTestId('setup:Evening'), await storedCodes()]).toEqual([null, [kept]])
})
