import { screen, within } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'

import { blockNow } from '../../store/blocks'
import { unlockInEmergency } from '../../store/unlocking'
import { blockRow, confirm, phone, press, startApp } from '../../testing/startApp'
import { addBlock, addSchedule, startOnboarded, unlockWithKey } from '../../testing/storeSteps'
import Button from '../../ui/basics/Button'
import Card from '../../ui/basics/Card'

// Counted, and otherwise real.
jest.mock('../../ui/basics/Button', () => jest.fn(jest.requireActual('../../ui/basics/Button').default))
jest.mock('../../ui/basics/Card', () => jest.fn(jest.requireActual('../../ui/basics/Card').default))

const STATE_WORDS = /idle|blocking|unlocked|emergency/i

const statesIn = (name) =>
	blockRow(name)
		.getAllByText(STATE_WORDS)
		.map(({ children }) => children.join(''))
const expectInRow = (text) => expect(blockRow('Work').getByText(text)).toBeOnTheScreen()

const openHome = async (setScene) => {
	await setScene(await startOnboarded())
	await phone.quitApp()
	await startApp()
}

const startWork = async (app) => {
	const block = await addBlock(app, { apps: ['Clips', 'News'] })
	await app.dispatch(blockNow(block.id))
	return block
}

test('with no blocks, Create is the one thing to do', async () => {
	await openHome(() => {})
	expect(screen.getByText('No blocks yet')).toBeOnTheScreen()
	expect(screen.queryByRole('button', { name: 'Block Now' })).toBeNull()
	await press('Create')
	expect(screen.getByLabelText('Name')).toBeOnTheScreen()
})

test('Block Now shields, is announced, gives way to Unlock and moves no row', async () => {
	await openHome(async (app) => {
		await addBlock(app, { name: 'Evening', method: 'QR', apps: ['Chatter'] })
		await addBlock(app)
	})
	await press('Block Now', blockRow('Work'))
	expect(await phone.shielded()).toEqual(['Clips'])
	expect([statesIn('Evening'), statesIn('Work')]).toEqual([['Idle'], ['Blocking']])
	expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('Work: Blocking', { queue: true })
	expect(blockRow('Work').queryByRole('button', { name: 'Block Now' })).toBeNull()
	expect(blockRow('Work').getByRole('button', { name: 'Unlock' })).toBeEnabled()
	expect(screen.getAllByTestId(/^block:/).map(({ props }) => props.testID)).toEqual(['block:Evening', 'block:Work'])
})

test('a session of 57 min 14 s reads 57 minutes, while it runs and afterwards', async () => {
	let key
	await openHome(async (app) => ({ key } = await startWork(app)))
	await phone.advance(57 * 60 + 14)
	expectInRow('57 min so far')
	const headline = within(screen.getByTestId('headline'))
	expect(headline.getByText('57 min')).toBeOnTheScreen()
	expect(headline.getByText('2 apps blocked')).toBeOnTheScreen()

	await press('Unlock')
	await phone.tapTag(key)
	expect(statesIn('Work')).toEqual(['Unlocked'])
	await phone.advance(5 * 60)
	expect(statesIn('Work')).toEqual(['Idle'])
	expectInRow('57 min today')
	await phone.advance(24 * 3600)
	expectInRow('0 min today')
})

test('the running time renders only itself', async () => {
	await openHome(startWork)
	expect(Card).toHaveBeenCalled()
	jest.clearAllMocks()
	await phone.advance(60)
	expectInRow('1 min so far')
	expect(Button).not.toHaveBeenCalled()
	expect(Card).not.toHaveBeenCalled()
})

test('the running time stops out of view and in the background, and is right on coming back', async () => {
	await openHome(startWork)
	const { timers } = await phone.running()
	await press('Settings')
	// The row's and the headline's.
	expect(await phone.running()).toMatchObject({ timers: timers - 2 })
	await press('Home')
	await phone.sleepUntil('2027-03-08T11:05:00-05:00')
	expect(await phone.running()).toMatchObject({ timers: 0 })
	await phone.openApp()
	expectInRow('2 h 5 min so far')
})

test('a row says when its schedule ends, unless something else holds it too', async () => {
	await phone.set24Hour(false)
	await openHome(async (app) => {
		await addSchedule(app, (await addBlock(app)).id, '08:00-17:30')
		await addSchedule(app, (await addBlock(app, { name: 'Long' })).id, '08:00-06:00')
		const { id } = await addBlock(app, { name: 'By hand' })
		await app.dispatch(blockNow(id))
		await addSchedule(app, id, '08:00-17:30')
	})
	expectInRow('Ends at 5:30 PM')
	expect(blockRow('Long').getByText('Ends Tue at 6:00 AM')).toBeOnTheScreen()
	expect(blockRow('By hand').queryByText(/^Ends/)).toBeNull()
})

describe('with no emergency unblocks left', () => {
	const spendAll = async (app) => {
		const { id, key } = await startWork(app)
		await app.dispatch(unlockWithKey(id, key))
		for (let spent = 0; spent < 3; spent += 1) {
			await app.dispatch(blockNow(id))
			await app.dispatch(unlockInEmergency(id, 'UNLOCK'))
		}
	}

	test('Block Now warns first, with the refresh date', async () => {
		await openHome(spendAll)
		expect(statesIn('Work')).toEqual(['Emergency'])
		await press('Block Now')
		expect(screen.getByText(/no emergency unblocks left until Mar 22, 2027/)).toBeOnTheScreen()
		expect(await phone.shielded()).toEqual([])
		await confirm()
		expect(statesIn('Work')).toEqual(['Blocking'])
	})

	test('at a block’s place, one question gives both warnings', async () => {
		await openHome(async (app) => {
			await spendAll(app)
			await addBlock(app, { name: 'Flat', method: 'LOCATION' })
		})
		await press('Block Now', blockRow('Flat'))
		expect(screen.getByText(/left and come back.*no emergency unblocks left/)).toBeOnTheScreen()
		await confirm()
		expect(statesIn('Flat')).toEqual(['Blocking'])
	})
})

test('at 20 blocks, Create explains the limit', async () => {
	await openHome(async (app) => {
		for (let count = 1; count <= 20; count += 1) await addBlock(app, { name: `Block ${count}` })
	})
	await press('Create')
	expect(screen.getByText(/up to 20 blocks/)).toBeOnTheScreen()
	expect(screen.queryByLabelText('Name')).toBeNull()
})
