import {
	blockNow,
	blockRow,
	confirm,
	confirmEmergency,
	NOW,
	onboard,
	openEmergency,
	OTHER_TAG,
	press,
	startBlock,
	TAG,
} from '../steps'
import { readKeyCode } from '../support/codes'

import { LONG_NAME, north, UNBROKEN_NAME } from './scenery'

const WRONG_KEY = "This isn't the key"

const tag = async ({ page, phone, open, stop }) => {
	await open({ history: 0, now: NOW })
	await startBlock(page, { name: UNBROKEN_NAME })
	await stop('tag, waiting', 'Tap 1 of 2')
	await phone.tapTag('08EC947F')
	await stop('tag, refused', 'random id')
	await press(page, 'Retry')
	await phone.tapTag(TAG)
	await stop('tag, once more', 'Tap 2 of 2')
	await phone.tapTag(TAG)
	await stop('tag, done', 'Your tag works')
	await press(page, 'Save')

	await blockNow(page, UNBROKEN_NAME)
	await press(page, 'Unlock')
	await stop('tag unlock, waiting', 'Hold your tag')
	await phone.tapTag(OTHER_TAG)
	await stop('tag unlock, wrong', WRONG_KEY)
	await phone.cancelTag()
	await stop('tag unlock, closed', 'The reader is closed')
}

const code = async ({ page, phone, open, stop }) => {
	await open({ now: NOW })
	await onboard(page)
	await startBlock(page, { name: LONG_NAME, method: 'QR' })
	await stop('code, new', 'Print your key')
	const text = await readKeyCode(page)
	await press(page, 'Scan to confirm')
	await stop('code, scanning', 'Scan your copy')
	await phone.showCode(text)
	await stop('code, done', 'It works.')
	await press(page, 'Save')
	await press(page, 'Edit')
	await press(page, 'Next')
	await stop('code, saved', 'It stays unless')
	await press(page, 'Save')

	await blockNow(page, LONG_NAME)
	await press(page, 'Unlock')
	await stop('code unlock, waiting', 'Point the camera')
	await phone.showCode('A menu')
	await stop('code unlock, wrong', WRONG_KEY)
	await phone.setPermission('camera', 'denied')
	await stop('code unlock, no camera', 'Camera access is off')
	await phone.setFault('camera', true)
	await phone.setPermission('camera', 'granted')
	await stop('code unlock, failed', 'Scanning stopped')
}

const place = async ({ page, phone, open, stop }) => {
	await open({ now: NOW })
	await phone.setPermission('location', 'whenInUse')
	await onboard(page)
	await startBlock(page, { name: 'Flat', method: 'Location' })
	await stop('place, no access', 'Set location access to Always')
	await phone.setPermission('location', 'always')
	await stop('place, not set', 'Not set')
	await press(page, 'Use current location')
	await stop('place, done', 'Good signal')
	await page.getByRole('slider', { name: 'Radius' }).fill('100')
	await phone.moveTo(north(0, 250))
	await stop('place, warnings', 'The signal is too poor')
	await phone.moveTo(north(0))
	await press(page, 'Save')

	await press(page, 'Block Now')
	await confirm(page)
	await press(page, 'Unlock')
	await stop('place unlock, not left yet', 'Go well outside')
	await phone.moveTo(north(1400))
	await stop('place unlock, away', '1.4 km')
	await phone.setPermission('location', 'denied')
	await stop('place unlock, no access', 'In Settings, tap Location')
	await press(page, 'Back')
	await stop('home, place not watched', 'not being watched')
	await phone.setPermission('location', 'always')
	await press(page, 'Edit')
	await press(page, 'Next')
	await stop('place, locked', 'change its place')
}

const emergencies = async ({ page, open, stop }) => {
	await open({ history: 0, now: NOW })
	await blockNow(page)
	await openEmergency(page)
	await stop('emergency', 'Refreshes on')
	await confirm(page)
	await stop('emergency, wrong word', /Type UNLOCK.+/)
	await confirmEmergency(page)
	await stop('home, after an emergency', 'Your apps are free')
	for (let used = 1; used < 3; used += 1) {
		await blockNow(page)
		await openEmergency(page)
		await confirmEmergency(page)
	}
	await press(blockRow(page, 'Work'), 'Block Now')
	await stop('home, starting with none left', 'no emergency unblocks left until')
	await confirm(page)
	await openEmergency(page)
	await stop('emergency, none left', 'You have used all')
}

export const KEY_LEGS = { tag, code, place, emergencies }
