import { screen } from '@testing-library/react-native'

import { freshPhone } from '../../testing/freshPhone'
import { expectText } from '../../testing/keySteps'
import { phone, press, startApp } from '../../testing/startApp'

const DECLINED = 'Blocking needs Screen Time access'

const expectEditorOverTabs = async () => {
	expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull()
	expect(screen.queryByRole('button', { name: 'Home' })).toBeNull()
	await press('Back')
	expect(screen.getByRole('button', { name: 'Home', selected: true })).toBeOnTheScreen()
}

const decline = async () => {
	await phone.setPermission('screenTime', 'denied')
	await startApp()
	await press('Continue')
}

test('granting access leads to the block editor, and the welcome is not shown again', async () => {
	await startApp()
	await press('Continue')
	await expectEditorOverTabs()

	await phone.quitApp()
	await phone.openApp()
	expect(screen.getByRole('button', { name: 'Home', selected: true })).toBeOnTheScreen()
})

test('declining says what is needed, and Home can still be reached', async () => {
	await decline()
	expect(screen.getByRole('heading', { name: DECLINED })).toBeOnTheScreen()
	expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen()

	await press('Try again')
	expect(screen.getByRole('heading', { name: DECLINED })).toBeOnTheScreen()

	await press('Continue')
	expect(screen.getByRole('button', { name: 'Home', selected: true })).toBeOnTheScreen()
})

test('access given in Settings moves on without a tap', async () => {
	await decline()
	await phone.setPermission('screenTime', 'granted')
	await expectEditorOverTabs()
})

test('it is short, mentions both switches and teaches no way round', async () => {
	await startApp()
	const words = screen
		.getAllByText(/\w/)
		.map(({ children }) => children.join(''))
		.join(' ')
	expect(words.split(' ').length).toBeLessThanOrEqual(44)
	expect(words).toMatch(/deleting apps.*clock/)
	expect(words).not.toMatch(/never|copy|turn(ing)? off|passcode/i)
})

test('a tablet is promised no tag', async () => {
	freshPhone({ device: 'tablet' })
	await startApp()
	expectText('To unlock, scan a code or return to a place.')
})
