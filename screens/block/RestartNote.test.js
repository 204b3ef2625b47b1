import { screen } from '@testing-library/react-native'

import { edit } from '../../testing/keySteps'
import { phone, pickApps, press } from '../../testing/startApp'
import { FLAT, goTo, startAtHome } from '../places/testing/steps'

const note = () => screen.queryByText(/if you save|saving starts/i)

const chooseAgain = async (name) => {
	await phone.setPermission('screenTime', 'denied')
	await phone.setPermission('screenTime', 'granted')
	await edit(name)
	expect(note()).toBeNull()
	await pickApps('News')
}

describe('choosing apps again after lost access', () => {
	test('inside a window first says until when that blocks', async () => {
		await startAtHome({ name: 'Work', schedule: '09:00-17:00' })
		await chooseAgain('Work')
		expect(note()).toHaveTextContent('If you save, “Work” will start blocking now, until 17:00.')
		await press('Save')
		expect(await phone.shielded()).toEqual(['News'])
	})

	test('says nothing until a window begins', async () => {
		await startAtHome({ name: 'Work', schedule: '10:00-17:00' })
		await chooseAgain('Work')
		expect(note()).toBeNull()
		await phone.advance(3600)
		expect(note()).toBeOnTheScreen()
	})

	test('first says that its place may start it', async () => {
		await startAtHome(FLAT)
		await goTo(5000)
		await chooseAgain('Flat')
		expect(note()).toHaveTextContent('If you are away from your place, saving starts “Flat” now, until you are back.')
		await press('Save')
		expect(await phone.shielded()).toEqual(['News'])
	})
})
