import { press } from '../steps'

/** Both are as long as a name may be. */
export const LONG_NAME = 'Deep work on the thesis, weekday morning'
export const UNBROKEN_NAME = 'Wochenendarbeitszeitunterbrechungsregeln'

export const north = (metres, accuracy = 10) => ({ lat: 48.8584 + metres / 111_320, lng: 2.2945, accuracy })

/** Relaunches the app after `change` has edited what the phone stores. */
export const relaunchWith = async (phone, change) => {
	await phone.quitApp()
	const dump = await phone.dump()
	change(dump)
	await phone.restore(dump)
	await phone.openApp()
}

/** Fills in the open schedule editor and saves it. */
export const saveSchedule = async (page, { block, days, start, end }) => {
	await page.getByRole('radio', { name: block }).click()
	for (const name of days) await page.getByRole('checkbox', { name }).click()
	await page.getByLabel('Start', { exact: true }).fill(start)
	await page.getByLabel('End', { exact: true }).fill(end)
	await press(page, 'Save')
}
