import { screen } from '@testing-library/react-native'
import { StatusBar, StyleSheet } from 'react-native'

import { version } from '../../package.json'
import { blockNow } from '../../store/blocks'
import { confirm, flip, phone, press, startApp } from '../../testing/startApp'
import { addBlock, addSchedule, startOnboarded, unlockWithKey } from '../../testing/storeSteps'
import { PALETTES } from '../../theme/palettes'

const openSettings = async (prepare) => {
	const app = await startOnboarded()
	await prepare?.(app)
	await phone.quitApp()
	await startApp()
	await press('Settings')
}

const expectScheme = (scheme) => {
	const [title] = screen.getAllByRole('heading')
	expect(StyleSheet.flatten(title.props.style).color).toBe(PALETTES[scheme].text.main)
	expect(StatusBar._propsStack.at(-1).barStyle.value).toBe(scheme === 'dark' ? 'light-content' : 'dark-content')
}

test('acceptance check 12: Dark holds on every screen and after a restart, and System follows the device', async () => {
	await phone.setSystemScheme('light')
	await openSettings(addBlock)
	expect(screen.getByRole('radio', { name: 'System' })).toBeChecked()
	expectScheme('light')

	await press('Dark')
	expect(await phone.appScheme()).toBe('dark')
	for (const step of ['Export CSV', 'Back', 'Re-register key', 'Back', 'Stats', 'Schedules', 'Add schedule', 'Back']) {
		await press(step)
		expectScheme('dark')
	}
	await phone.quitApp()
	await phone.openApp()
	expectScheme('dark')

	await press('Settings')
	await press('System')
	expect(await phone.appScheme()).toBeNull()
	expectScheme('light')
	await phone.setSystemScheme('dark')
	expectScheme('dark')
	await press('Light')
	expect(await phone.appScheme()).toBe('light')
	expectScheme('light')
})

test('a tamper switch turned off beforehand does not act during a block', async () => {
	await openSettings(async (app) => addSchedule(app, (await addBlock(app)).id, '10:00-11:00'))
	expect(screen.getByText(`Physical Blocker ${version}`)).toBeOnTheScreen()
	await flip('Keep the clock automatic')
	await phone.setTime('2027-03-08T10:30:00-05:00')
	expect(await phone.switches()).toEqual({ denyAppRemoval: true, automaticClock: false })
})

test('while blocking, the tamper switches and Delete all data are refused and the key is offered', async () => {
	await openSettings(async (app) => app.dispatch(blockNow((await addBlock(app)).id)))
	for (const name of ['Prevent deleting apps', 'Keep the clock automatic']) {
		await flip(name)
		expect(screen.getByRole('switch', { name })).toBeChecked()
		expect(screen.getByRole('alert')).toHaveTextContent('“Work” is blocking. Unlock it to turn this off.')
	}
	await press('Delete all data')
	expect(screen.getByRole('alert')).toHaveTextContent('“Work” is blocking. Unlock it to delete all data.')
	expect(screen.queryByTestId('confirm')).toBeNull()

	await press('Use key')
	expect(screen.getByText('Emergency unblock (3 left)')).toBeOnTheScreen()
})

test('Delete all data is refused if a schedule starts while the question is open', async () => {
	await openSettings(async (app) => addSchedule(app, (await addBlock(app)).id, '10:00-11:00'))
	await press('Delete all data')
	await phone.setTime('2027-03-08T10:00:00-05:00')
	await confirm()
	expect(screen.getByRole('alert')).toHaveTextContent(/Unlock it to delete all data/)
	expect(await phone.shielded()).toEqual(['Clips'])
})

test('Delete all data asks first, then leaves nothing of the user’s and returns to Welcome', async () => {
	await openSettings(async (app) => {
		const { id, key } = await addBlock(app, { name: 'Thesis', method: 'QR' })
		await addBlock(app, { name: 'Thesis outdoors', method: 'LOCATION' })
		await addSchedule(app, id, '10:00-11:00')
		await app.dispatch(blockNow(id))
		await phone.advance(600)
		await app.dispatch(unlockWithKey(id, key))
	})
	await press('Delete all data')
	await press('Cancel')
	expect(JSON.stringify(await phone.dump())).toContain('Thesis')

	await press('Delete all data')
	await confirm()
	expect(screen.getByRole('button', { name: 'Continue' })).toBeOnTheScreen()
	const dump = await phone.dump()
	expect(JSON.stringify(dump)).not.toContain('Thesis')
	expect([dump.keychain, dump.activities, dump.regions].flatMap(Object.values)).toEqual([])
})
