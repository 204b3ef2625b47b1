import { act, screen } from '@testing-library/react-native'

import { DAY } from '../../rules/time/units'
import { blockNow } from '../../store/blocks'
import { unlockInEmergency } from '../../store/unlocking'
import { blockRow, confirm, phone, press, settle, startApp, type } from '../../testing/startApp'
import { addBlock, addSchedule, startOnboarded } from '../../testing/storeSteps'

const NONE_LEFT = 'No emergency unblocks until Mar 22, 2027.'

const goToEmergency = async () => {
	await press('Unlock', blockRow('Work'))
	await press(/^Emergency unblock/)
}

/** Opens Emergency for a blocking block, after `spent` unblocks. Blocking is by hand unless `window` is given. */
const openEmergency = async ({ spent = 0, window } = {}) => {
	const app = await startOnboarded()
	const { id } = await addBlock(app)
	for (let count = 0; count < spent; count += 1) {
		await app.dispatch(blockNow(id))
		await app.dispatch(unlockInEmergency(id, 'UNLOCK'))
	}
	await (window ? addSchedule(app, id, window) : app.dispatch(blockNow(id)))
	await phone.quitApp()
	await startApp()
	await goToEmergency()
}

const spend = async (word = 'UNLOCK') => {
	await type('Type UNLOCK', word)
	await confirm()
}

const blockAgain = async () => {
	await press('Block Now', blockRow('Work'))
	await goToEmergency()
}

const expectLeft = (count) => expect(screen.getByText(`${count} left`)).toBeOnTheScreen()

test('acceptance check 9: with three used there are none left until the refresh date, and 3 after 14 days', async () => {
	await openEmergency({ spent: 3 })
	expect(screen.getByText(NONE_LEFT)).toBeOnTheScreen()
	expect(screen.queryByLabelText('Type UNLOCK')).toBeNull()
	expect(screen.queryByTestId('confirm')).toBeNull()

	await phone.set24Hour(true)
	await phone.advance(14 * DAY - 60)
	expect(screen.getByText('No emergency unblocks until Mar 22, 2027 at 10:00.')).toBeOnTheScreen()

	await phone.advance(60)
	expectLeft(3)
	expect(screen.getByText('Refreshes on Apr 5, 2027')).toBeOnTheScreen()
})

test('only the word in capitals confirms, with or without spaces round it', async () => {
	await openEmergency()
	for (const word of ['', 'unlock', 'UNLOK']) {
		await spend(word)
		expect(screen.getByRole('alert')).toHaveTextContent('Type UNLOCK, in capitals, to confirm.')
	}
	expect(await phone.shielded()).toEqual(['Clips'])

	await spend(' UNLOCK ')
	expect(await phone.shielded()).toEqual([])
	expect(blockRow('Work').getByText('Emergency')).toBeOnTheScreen()
})

test('a double tap spends one', async () => {
	await openEmergency()
	await type('Type UNLOCK', 'UNLOCK')
	const { onClick } = screen.getByTestId('confirm').props
	await act(async () => [onClick({ nativeEvent: {} }), onClick({ nativeEvent: {} })])
	await settle()
	await blockAgain()
	expectLeft(2)
})

test('a trip 14 days forward and back refills nothing', async () => {
	await openEmergency({ spent: 3 })
	await phone.advance(14 * DAY)
	await spend()
	await blockAgain()
	expectLeft(2)
	await phone.advance(-14 * DAY)
	expect(screen.getByText(NONE_LEFT)).toBeOnTheScreen()
})

test('a session that ends by itself closes the screen and costs nothing', async () => {
	await openEmergency({ window: '09:00-10:00' })
	await type('Type UNLOCK', 'UNLOCK')
	await phone.setTime('2027-03-08T10:00:00-05:00')
	await blockAgain()
	expectLeft(3)
})

test('a failed save is shown, and neither spends one nor lifts the shield', async () => {
	await openEmergency()
	await phone.setFault('planWrites', true)
	await spend()
	expect(screen.getByRole('alert')).toBeOnTheScreen()
	expectLeft(3)
	expect(await phone.shielded()).toEqual(['Clips'])
})

test.each([
	['before', ['Clips'], 3],
	['after', [], 2],
])('killed %s Confirm is stored, the shield and the count agree', async (when, shielded, left) => {
	await openEmergency()
	await phone.killAtWrite(1, when)
	await spend()
	await phone.openApp()
	expect(await phone.shielded()).toEqual(shielded)
	await (shielded.length > 0 ? goToEmergency() : blockAgain())
	expectLeft(left)
})
