import { blockRow, button, confirm, createBlock, NOW, onboard, press, startBlock } from './steps'
import { expect, test } from './support/fixtures'

const PLACE = { lat: 48.8584, lng: 2.2945 }
const METRES_A_DEGREE = 111_320
const FLAT = { name: 'Flat', method: 'Location' }

const north = (metres, accuracy = 10) => ({ ...PLACE, lat: PLACE.lat + metres / METRES_A_DEGREE, accuracy })
const expectInRow = (page, text) => expect(blockRow(page, 'Flat')).toContainText(text)

test.beforeEach(({ open }) => open({ now: NOW }))

test('acceptance check 6: leaving blocks and returning unlocks, with the app open or closed', async ({
	page,
	phone,
}) => {
	await onboard(page)
	await createBlock(page, FLAT)
	await expectInRow(page, 'At your place')
	await phone.moveTo(north(400))
	await expectInRow(page, 'Blocking')
	await phone.moveTo(north(50))
	await expectInRow(page, 'Unlocked')

	await phone.quitApp()
	await phone.moveTo(north(400))
	expect(await phone.shielded()).toEqual(['Clips'])
	await phone.advance(57 * 60 + 14)
	await phone.moveTo(north(50))
	expect(await phone.shielded()).toEqual([])
	await phone.openApp()
	await expectInRow(page, '57 min today')
	expect((await phone.notifications()).map(({ title }) => title.split(' ').at(-1))).toEqual([
		'blocking',
		'unlocked',
		'blocking',
		'unlocked',
	])
})

test('acceptance check 7: poor fixes change nothing, and the first good one inside unlocks', async ({
	page,
	phone,
}) => {
	await onboard(page)
	await createBlock(page, FLAT)
	await phone.moveTo(north(400))
	await phone.setFault('regionEvents', 'lost')
	await press(page, 'Unlock')
	await expect(page.getByText('Return to unlock.')).toBeVisible()
	await expect(page.getByText('400 m', { exact: true })).toBeVisible()

	for (const metres of [300, 50]) {
		await phone.moveTo(north(metres, 250))
		await expect(page.getByText('The signal is too poor')).toBeVisible()
		expect(await phone.shielded()).toEqual(['Clips'])
	}
	await phone.moveTo(north(50))
	await expectInRow(page, 'Unlocked')
	expect(await phone.running()).toMatchObject({ watches: 0 })
})

test('set-up waits for Always, and losing it later unlocks nothing', async ({ page, phone }) => {
	await phone.setPermission('location', 'whenInUse')
	await onboard(page)
	await startBlock(page, FLAT)
	await expect(page.getByText('Set location access to Always')).toBeVisible()
	await expect(button(page, 'Save')).toBeDisabled()

	await phone.setPermission('location', 'always')
	await press(page, 'Use current location')
	await page.getByRole('slider', { name: 'Radius' }).fill('50')
	await expect(page.getByText('small circles')).toBeVisible()
	await press(page, 'Save')

	await press(page, 'Block Now')
	await confirm(page)
	await phone.moveTo(north(80, 60))
	await phone.moveTo(north(0, 60))
	await expectInRow(page, 'Blocking')

	await phone.moveTo(north(400))
	await phone.setPermission('location', 'denied')
	await phone.moveTo(north(0))
	await expectInRow(page, 'not being watched')
	await expect(button(blockRow(page, 'Flat'), 'Open Settings')).toBeVisible()
	expect(await phone.shielded()).toEqual(['Clips'])
})
