import { blockNow, confirm, NOW, openTab, press, startBlock } from '../steps'

import { relaunchWith, UNBROKEN_NAME } from './scenery'

const banners = async ({ page, phone, open, stop }) => {
	await open({ history: 0, now: NOW })
	await blockNow(page)
	await relaunchWith(phone, (dump) => (dump.asyncStorage['persist:live'] = '{'))
	await stop('home, recovered', 'Your blocks were recovered')
	await press(page, 'Dismiss')

	await startBlock(page, { name: UNBROKEN_NAME, method: 'QR' })
	await page.getByTestId('key-code').waitFor()
	await phone.quitApp()
	await phone.openApp()
	await stop('home, unfinished set-up', 'Finish setting up')
	await press(page, 'Dismiss')
	await stop('home, discarding a set-up', 'Discard this set-up?')
	await confirm(page)

	await phone.quitApp()
	await phone.setFault('keychain', true)
	await phone.openApp()
	await stop('home, a task failed', 'Old codes could not be cleared')
	await phone.setFault('keychain', null)
	await press(page, 'Retry')

	await phone.setPermission('screenTime', 'denied')
	await stop('home, access lost', 'Screen Time access lost')
	await phone.setPermission('screenTime', 'granted')
	await press(page, 'Choose them again')
	await stop('editor, apps forgotten', 'Pick them again')

	await relaunchWith(phone, (dump) => {
		dump.asyncStorage['persist:live'] = '{'
		dump.appGroup.plan = '{'
	})
	await stop('home, reset', 'Your blocks could not be read')
}

const badStorage = async ({ page, phone, open, stop }) => {
	await open({ history: 100, now: NOW })
	await phone.setFault('storageReads', true)
	await openTab(page, 'Stats')
	await stop('stats, failed', 'Your history could not be read')
	await phone.setFault('storageReads', null)
	await phone.setFault('storageDelay', 10)
	await press(page, 'Retry')
	await stop('stats, loading', 'Best streak')
	await phone.setFault('storageDelay', null)
	await phone.advance(10)

	await relaunchWith(phone, ({ asyncStorage }) => {
		asyncStorage[Object.keys(asyncStorage).findLast((key) => key.startsWith('history:week:'))] = '{'
	})
	await openTab(page, 'Stats')
	await stop('stats, damaged', 'history has a gap')
	await openTab(page, 'Settings')
	await press(page, 'Export CSV')
	await stop('export, damaged', 'left out')

	await phone.quitApp()
	await phone.setFault('beforeFirstUnlock', true)
	await phone.openApp()
	await stop('launch, failed', 'Your blocks could not be opened')
	await phone.quitApp()
	await phone.setFault('beforeFirstUnlock', null)
	await relaunchWith(phone, ({ appGroup }) => {
		appGroup.plan = JSON.stringify({ ...JSON.parse(appGroup.plan), version: 99 })
	})
	await stop('launch, newer', 'from a newer version')
}

export const TROUBLE_LEGS = { banners, badStorage }
