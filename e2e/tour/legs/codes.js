import { LONG_NAME, NOW, WRONG_KEY } from '../scenery'

export const code = async (app) => {
	await app.open({ now: NOW })
	await app.onboard()
	await app.startBlock({ name: LONG_NAME, method: 'QR' })
	await app.stop('code, new', 'Print your key')
	const text = await app.readCode()
	await app.press('Scan to confirm')
	await app.stop('code, scanning', 'Scan your copy')
	await app.phone.showCode(text)
	await app.stop('code, done', 'It works.')
	await app.press('Save')
	await app.press('Edit')
	await app.press('Next')
	await app.stop('code, saved', 'It stays unless')
	await app.press('Save')

	await app.blockNow(LONG_NAME)
	await app.press('Unlock')
	await app.stop('code unlock, waiting', 'Point the camera')
	await app.phone.showCode('A menu')
	await app.stop('code unlock, wrong', WRONG_KEY)
	await app.phone.setPermission('camera', 'denied')
	await app.stop('code unlock, no camera', 'Camera access is off')
	await app.phone.setFault('camera', true)
	await app.phone.setPermission('camera', 'granted')
	await app.stop('code unlock, failed', 'Scanning stopped')
}
