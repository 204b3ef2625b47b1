import { NOW } from '../scenery'

export const csv = async (app) => {
	await app.open({ history: 1200, now: NOW })
	await app.openTab('Settings')
	await app.press('Export CSV')
	await app.stop('export', '1,200 sessions')
	await app.phone.setFault('storageDelay', 10)
	await app.press('Export')
	await app.phone.advance(10)
	await app.phone.advance(10)
	await app.stop('export, writing', 'Writing the file')
	await app.press('Cancel')
	await app.phone.setFault('storageDelay', null)
	await app.phone.advance(10)
	await app.choose('Two dates')
	await app.press('Export')
	await app.stop('export, done', /^Exported/)
}
