import { createBlock, NOW, openTab, OTHER_TAG, press } from '../steps'

import { saveSchedule, UNBROKEN_NAME } from './scenery'

const schedules = async ({ page, open, stop }) => {
	await open({ history: 0, now: NOW })
	await createBlock(page, { name: UNBROKEN_NAME, tag: OTHER_TAG })
	await openTab(page, 'Schedules')
	await stop('schedules, empty', 'No schedules.')
	await press(page, 'Add schedule')
	await page.getByRole('radio', { name: 'Work' }).click()
	await stop('schedule editor', 'New schedule')
	await press(page, 'Save')
	await stop('schedule editor, no days', /at least one/)
	await saveSchedule(page, { block: UNBROKEN_NAME, days: ['Sun', 'Tue', 'Thu', 'Fri'], start: '22:00', end: '06:00' })
	// A finger on the toast keeps it from fading while it is looked at, once it is made to feel one.
	await page
		.getByText('Schedule saved')
		.evaluate(({ style }) => style.setProperty('pointer-events', 'auto', 'important'))
	await page.getByText('Schedule saved').hover()
	await page.mouse.down()
	await stop('schedules, with a toast', 'Schedule saved')
	await page.mouse.up()
	await press(page, 'Add schedule')
	await saveSchedule(page, { block: 'Work', days: ['Mon', 'Tue', 'Wed', 'Thu', 'Fri'], start: '08:00', end: '12:30' })
	await page.getByText('Schedule saved').last().waitFor({ state: 'detached' })
	await page.getByRole('switch', { name: /^Work/ }).click()
	await stop('schedules, refused', 'is blocking')
	await page.getByRole('button', { name: UNBROKEN_NAME }).click()
	await stop('schedule editor, overnight', 'Overnight')
	await press(page, 'Delete schedule')
	await stop('schedule editor, deleting', 'Delete this schedule?')
	await press(page, 'Cancel')
	await press(page, 'Back')
	await openTab(page, 'Home')
	await stop('home, on a schedule', 'Ends at')
}

const history = async ({ page, open, stop }) => {
	await open({ history: 1200, now: NOW })
	await openTab(page, 'Stats')
	await stop('stats', 'Yesterday')
	await openTab(page, 'Settings')
	await stop('settings', 'Tamper protection')
	await press(page, 'Delete all data')
	await stop('settings, deleting', 'Delete everything?')
	await press(page, 'Cancel')
	await press(page, 'Export CSV')
	await stop('export', '1,200 sessions')
	await page.getByRole('radio', { name: 'Two dates' }).click()
	await press(page, 'Export')
	await stop('export, done', /^Exported/)
}

export const TAB_LEGS = { schedules, history }
