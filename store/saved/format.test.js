import { phone } from '../../preview/phone/phone'
import { allowanceAt } from '../../rules/emergency'
import { freshPhone } from '../../testing/freshPhone'
import { startStore } from '../../testing/startStore'
import { HOME, seconds, sessionsOf, TAG, troublesOf, unlockWithKey } from '../../testing/storeSteps'
import { openNewCode, openSavedCode } from '../codes'
import { readStats } from '../history/readHistory'
// Never regenerate this file: it is what users of the first release have on their phones.
import format1 from './format1.json'

const NOW = '2027-03-23T23:00:00-04:00'

const open = async (dump) => {
	freshPhone({ now: NOW })
	await phone.restore(dump)
	return startStore()
}

const secretOf = ({ id }) => Object.values(format1.keychain).find((text) => text.includes(id))

test('format 1 opens whole, with its unfiled sessions, journal, waiting code and keys', async () => {
	const app = await open(format1)
	const { blocks, schedules, prefs, emergency, setups } = app.getState().live
	const [work, night] = blocks
	expect(blocks).toMatchObject([
		{
			name: 'Work',
			keys: [{ kind: 'NFC' }],
			session: { source: 'MANUAL', startedAt: seconds('2027-03-23T12:00:00-04:00') },
		},
		{
			name: 'Night',
			keys: [{ kind: 'QR' }],
			session: { source: 'SCHEDULE', startedAt: seconds('2027-03-23T22:00:00-04:00') },
		},
		{
			name: 'Out',
			keys: [],
			place: { lat: 40.7, lng: -74, radius: 200 },
			session: { source: 'LOCATION', startedAt: seconds('2027-03-23T22:30:00-04:00') },
		},
	])
	expect(schedules).toMatchObject([{ blockId: night.id, startMin: 1320, endMin: 360, enabled: true }])
	expect([prefs.theme, troublesOf(app), allowanceAt(emergency, seconds('2027-03-17T12:00:00Z')).left]).toEqual([
		'DARK',
		[],
		2,
	])

	const sessions = await sessionsOf(app)
	expect(sessions).toHaveLength(20)
	expect(sessions[0]).toMatchObject({ blockName: 'Old, "gone" ☕', endedAt: sessions[0].startedAt + 3434 })
	expect(await app.dispatch(readStats(seconds(NOW)))).toMatchObject({ current: 6, best: 9, incompleteWeeks: [] })

	expect(await phone.shielded()).toEqual(['Clips', 'News', 'Pictures'])
	await app.dispatch(unlockWithKey(work.id, TAG))
	await app.dispatch(unlockWithKey(night.id, secretOf(night)))
	await phone.moveTo(HOME)
	expect(await phone.shielded()).toEqual([])
	expect((await app.dispatch(openSavedCode(night.id, night.keys[0].hash))).text).toBe(secretOf(night))
	expect((await app.dispatch(openNewCode(setups[0]))).text).toBe(secretOf(setups[0].form))
})

test('format 1 opens from the app’s storage alone', async () => {
	const app = await open({ ...format1, appGroup: { plan: null, memory: null } })
	expect(app.getState().live.blocks.map(({ name }) => name)).toEqual(['Work', 'Night', 'Out'])
	expect((await sessionsOf(app)).filter(({ blockName }) => blockName === 'Night')).toHaveLength(16)
})
