import { blockRow, button, NOW, openTab, press } from './steps'
import { expect, test } from './support/fixtures'

test('acceptance check 8: a Monday 22:00 to 06:00 schedule blocks at 23:00 and is over at 06:01', async ({
	page,
	open,
	phone,
}) => {
	await open({ history: 0, now: NOW })
	await openTab(page, 'Schedules')
	await expect(page.getByText('No schedules.')).toBeVisible()
	await page.getByRole('button', { name: 'Add schedule' }).click()
	await expect(page.getByRole('radio', { name: 'Work' })).toBeChecked()
	await page.getByRole('checkbox', { name: 'Mon' }).click()
	await page.getByLabel('Start').fill('22:00')

	await page.getByLabel('End').clear()
	await press(page, 'Save')
	await expect(page.getByText('Set a start time and an end time.')).toBeVisible()
	await page.getByLabel('End').fill('06:00')
	await press(page, 'Save')
	await expect(page.getByText('Overnight')).toBeVisible()
	await expect(page.getByText('Schedule saved')).toHaveCSS('pointer-events', 'none')

	await phone.setTime('2027-03-08T23:00:00-05:00')
	expect(await phone.shielded()).toEqual(['Chatter', 'Clips'])
	await page.getByRole('switch').click()
	await expect(page.getByText('“Work” is blocking.')).toBeVisible()
	await expect(button(page, 'Unlock')).toBeVisible()
	await openTab(page, 'Home')
	await expect(blockRow(page, 'Work')).toContainText('Blocking')

	await phone.setTime('2027-03-09T06:01:00-05:00')
	expect(await phone.shielded()).toEqual([])
	await expect(blockRow(page, 'Work')).toContainText('Unlocked')
})
