import { screen, within } from '@testing-library/react-native'

import { requestCamera } from '../../device/camera'
import { blockNow } from '../../store/blocks'
import { unlockInEmergency } from '../../store/unlocking'
import { freshPhone } from '../../testing/freshPhone'
import { BARCODE, button, expectState, expectText, saveNewKey, startWithBlocks } from '../../testing/keySteps'
import { blockRow, confirm, phone, press, startApp } from '../../testing/startApp'
import { addBlock, startOnboarded } from '../../testing/storeSteps'

const expectNoQuestion = () => expect(screen.queryByTestId('confirm')).toBeNull()

describe('with camera access off', () => {
	const askFor = async (block) => {
		await startWithBlocks(block)
		await phone.setPermission('camera', 'denied')
		await requestCamera()
		await press('Block Now')
	}

	test('a block with only a code asks first, with a settings link', async () => {
		await askFor({ method: 'QR' })
		expectText(/^Camera access is off/)
		await press('Open Settings')
		expect(await phone.counts()).toMatchObject({ settingsOpened: 1 })
		expect(await phone.shielded()).toEqual([])
		await confirm()
		expectState('Work', 'Blocking')
	})

	test('the question goes once access is on, and starts nothing', async () => {
		await askFor({ method: 'QR' })
		await phone.setPermission('camera', 'granted')
		expectNoQuestion()
		expectState('Work', 'Idle')
	})

	test('the question goes if a schedule starts the block', async () => {
		await askFor({ method: 'QR', schedule: '10:00-11:00' })
		await phone.advance(3600)
		expectNoQuestion()
	})

	test('a block that also has a tag does not ask', async () => {
		await askFor({ method: 'QR', spares: [{ kind: 'NFC' }] })
		expectState('Work', 'Blocking')
	})
})

test('a camera that was never asked for is no reason to ask, and Block Now does not prompt for it', async () => {
	await startWithBlocks({ method: 'QR' })
	await phone.holdPrompts()
	await press('Block Now')
	expectState('Work', 'Blocking')
	expect(await phone.openPrompt()).toBeNull()
})

test('a block with only a tag asks on a device that reads none, until it is given another key', async () => {
	freshPhone({ device: 'tablet' })
	await startWithBlocks({})
	await press('Block Now')
	expectText(/cannot read tags/)
	await press('Add a key')
	await press(/^Barcode/)
	await saveNewKey(BARCODE)
	expectNoQuestion()
	await press('Block Now')
	expectState('Work', 'Blocking')
})

test('with location access off, the question has a settings link', async () => {
	await startWithBlocks({ method: 'LOCATION' })
	await phone.setPermission('location', 'denied')
	await press('Block Now')
	const [dialog] = screen.container.queryAll(({ type }) => type === 'Modal')
	await press('Open Settings', within(dialog))
	expect(await phone.counts()).toMatchObject({ settingsOpened: 1 })
})

test.each([
	['the tab', () => press('Stats').then(() => press('Home'))],
	['the app', () => phone.leaveApp().then(phone.openApp)],
])('a failure shows under its row until %s is left', async (_, leave) => {
	await startWithBlocks({})
	await phone.setFault('planWrites', true)
	await press('Block Now')
	expectText(/could not be saved/)
	expectState('Work', 'Idle')
	await phone.setFault('planWrites', null)
	await leave()
	expect(screen.queryByRole('alert')).toBeNull()
})

test.each([
	['planWrites', 'Your blocks could not be saved.'],
	['planReads', 'Your blocks could not be read just now.'],
])('the fault %s is told in the user’s words, with what to do', async (fault, what) => {
	await startWithBlocks({})
	await phone.setFault(fault, true)
	await press('Block Now')
	expectText(`${what} Try again, and restart your phone if it keeps happening.`)
})

describe('with no emergency unblocks left', () => {
	const askFor = async (block) => {
		const app = await startOnboarded()
		const { id } = await addBlock(app, block)
		for (let spent = 0; spent < 3; spent += 1) {
			await app.dispatch(blockNow(id))
			await app.dispatch(unlockInEmergency(id, 'UNLOCK'))
		}
		await phone.quitApp()
		await startApp()
		await press('Block Now', blockRow('Work'))
	}

	test('Block Now warns first, with the refresh date', async () => {
		await askFor({})
		expectText(/no emergency unblocks left until Mar 22, 2027/)
		expect(button('Open Settings')).toBeNull()
		expect(await phone.shielded()).toEqual([])
		await confirm()
		expectState('Work', 'Blocking')
	})

	test('at a block’s place, one question gives both warnings', async () => {
		await askFor({ method: 'LOCATION' })
		expectText(/left and come back.*no emergency unblocks left/)
		await confirm()
		expectState('Work', 'Blocking')
	})
})
