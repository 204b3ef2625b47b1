import { NOW } from '../scenery'

export const emergencies = async (app) => {
	await app.open({ history: 0, now: NOW })
	await app.blockNow()
	await app.openEmergency()
	await app.stop('emergency', 'Refreshes on')
	await app.confirm()
	await app.stop('emergency, wrong word', /Type UNLOCK.+/)
	await app.confirmEmergency()
	await app.stop('home, after an emergency', 'Your apps are free')
	for (let used = 1; used < 3; used += 1) {
		await app.blockNow()
		await app.openEmergency()
		await app.confirmEmergency()
	}
	await app.press('Block Now', { row: 'Work' })
	await app.stop('home, starting with none left', 'no emergency unblocks left until')
	await app.confirm()
	await app.openEmergency()
	await app.stop('emergency, none left', 'You have used all')
}
