import { blockNow, blockRow, createBlock, openTab, press, saveKey, startBlock } from '../steps'

import { north, saveSchedule } from './scenery'

/** An ordinary morning with a block of each method. The README's pictures are taken here. */
export const showcase = async ({ page, phone, open, stop }) => {
	await open({ history: 230, now: '2027-03-08T08:17:00-05:00' })
	await startBlock(page, { name: 'Evenings', method: 'QR', apps: ['Clips', 'Pictures', 'News', 'Arcade'] })
	await stop('code', 'Print your key')
	await press(page, 'Back')
	await stop('editor', 'New block')
	await press(page, 'Next')
	await saveKey(page, { method: 'QR' })
	await createBlock(page, { name: 'Out and about', method: 'Location', apps: ['Pictures', 'Bazaar'] })

	await openTab(page, 'Schedules')
	await press(page, 'Add schedule')
	await saveSchedule(page, { block: 'Evenings', days: ['Sun', 'Mon', 'Tue'], start: '21:30', end: '07:00' })
	await page.getByText('Schedule saved').waitFor()
	await page.getByText('Schedule saved').waitFor({ state: 'detached' })

	await openTab(page, 'Home')
	await blockNow(page)
	await phone.advance(84 * 60)
	await page.getByRole('heading', { name: 'Home' }).scrollIntoViewIfNeeded()
	await stop('home', '2 apps blocked')
	await openTab(page, 'Stats')
	await stop('stats', 'Yesterday')

	await openTab(page, 'Home')
	await phone.moveTo(north(420))
	await press(blockRow(page, 'Out and about'), 'Unlock')
	await stop('place', '420 m')
}
