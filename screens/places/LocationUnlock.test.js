import { screen } from '@testing-library/react-native'

import { blockRow, confirm, phone, press, startApp } from '../../testing/startApp'
import { addBlock, HOME, metresFrom, startOnboarded } from '../../testing/storeSteps'

const goTo = (metres, accuracy) => phone.moveTo(metresFrom(HOME, metres, accuracy))
const expectText = (text) => expect(screen.getByText(text)).toBeOnTheScreen()
const expectInRow = (text) => expect(blockRow('Flat').getByText(text)).toBeOnTheScreen()

const openHome = async () => {
	await addBlock(await startOnboarded(), { name: 'Flat', method: 'LOCATION' })
	await phone.quitApp()
	await startApp()
}

/** With region events lost, only the screen's own fixes can unlock. */
const leaveUnnoticed = async () => {
	await openHome()
	await goTo(400)
	await phone.setFault('regionEvents', 'lost')
}

test('it shows the live distance, and unlocks on the first good fix inside', async () => {
	await leaveUnnoticed()
	expectInRow('Away from your place')
	await press('Unlock')
	expectText('Return to unlock.')
	expectText('400 m')
	await goTo(2300)
	expectText('2.3 km')

	await goTo(149)
	expectInRow('Unlocked')
	expect(await phone.shielded()).toEqual([])
	expect(await phone.running()).toMatchObject({ watches: 0 })
	expect((await phone.notifications()).map(({ title }) => title)).toEqual(['Flat is blocking', 'Flat is unlocked'])
})

test('acceptance check 7: poor fixes change nothing, and the screen says what helps', async () => {
	await leaveUnnoticed()
	await press('Unlock')
	for (const metres of [300, 50]) {
		await goTo(metres, 250)
		expectText(/too poor.*250 m.*Wi-Fi/)
		expect(await phone.shielded()).toEqual(['Clips'])
	}
	await press('Back')
	expectInRow('Blocking')
})

test('a cached fix from home is neither shown nor believed', async () => {
	await leaveUnnoticed()
	await press('Unlock')
	await phone.sendFix({ ...HOME, accuracy: 5, at: (await phone.now()) - 600 })
	expectText('400 m')
	expect(await phone.shielded()).toEqual(['Clips'])
})

test('after a lost return, opening Unlock at home unlocks', async () => {
	await leaveUnnoticed()
	await goTo(0)
	expectInRow('Blocking')
	await press('Unlock')
	expectInRow('Unlocked')
})

test('Block Now at the place asks first, and lasts until a real trip is over', async () => {
	await openHome()
	expectInRow(/^At your place/)
	await press('Block Now')
	expectText(/until you have left and come back/)
	await press('Cancel')
	expect(await phone.shielded()).toEqual([])

	await press('Block Now')
	await confirm()
	await press('Unlock')
	await goTo(180, 60)
	await goTo(0, 60)
	expectText(/being here does not end it/)

	await goTo(400)
	expect(screen.queryByText(/being here does not end it/)).toBeNull()
	await goTo(0)
	expectInRow('Unlocked')
})

test('losing location access while away keeps the block on and says so, and While Using is enough to return', async () => {
	await leaveUnnoticed()
	await phone.setPermission('location', 'denied')
	expectInRow('Blocking')
	expectInRow('Your place is not being watched: location access is off.')
	await press('Open Settings', blockRow('Flat'))
	expect(await phone.counts()).toMatchObject({ settingsOpened: 1 })

	await press('Unlock')
	expectText('Location access is off')
	expect(screen.getByRole('button', { name: 'Emergency unblock (3 left)' })).toBeOnTheScreen()
	await phone.setPermission('location', 'whenInUse')
	expectText('400 m')
	await goTo(0)
	expectInRow('Unlocked')
})

test('no watch or timer survives leaving the screen or the app', async () => {
	await leaveUnnoticed()
	const onHome = await phone.running()
	await press('Unlock')
	expect(await phone.running()).toMatchObject({ watches: 1 })
	await phone.leaveApp()
	expect(await phone.running()).toMatchObject({ watches: 0, timers: 0 })
	await phone.openApp()
	expect(await phone.running()).toMatchObject({ watches: 1 })
	await press('Emergency unblock (3 left)')
	expect(await phone.running()).toMatchObject({ watches: 0 })
	await press('Back')
	await press('Back')
	expect(await phone.running()).toEqual(onHome)
})
