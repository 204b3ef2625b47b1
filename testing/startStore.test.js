import { phone } from '../preview/phone/phone'
import { finishOnboarding } from '../store/prefs'

import { startStore } from './startStore'

test('a relaunch gives a new store with what the old one saved', async () => {
	const app = await startStore()
	await app.dispatch(finishOnboarding())
	const first = app.store
	await phone.quitApp()
	await phone.openApp()
	expect(app.store).not.toBe(first)
	expect(app.getState().live.prefs.onboarded).toBe(true)
})
