import { screen } from '@testing-library/react-native'

import { button, expectState, startWithBlocks, unlockWith } from './testing/keySteps'
import { phone, press } from './testing/startApp'
import { TAG } from './testing/storeSteps'

const mockToasts = { isBroken: false }

// It is drawn above the navigator, where no screen's own boundary reaches.
jest.mock('./ui/ToastHost', () => () => {
	if (mockToasts.isBroken) throw new Error('It broke')
	return null
})

afterEach(() => jest.restoreAllMocks())

test('a fault above the screens lifts no shield, names the way out, and can be retried', async () => {
	// React reports each error that a boundary catches.
	jest.spyOn(console, 'error').mockImplementation(() => {})
	mockToasts.isBroken = true
	await startWithBlocks({ blocking: true })
	expect(screen.getByText('It broke')).toBeOnTheScreen()
	expect(screen.getByText(/turn off this app’s Screen Time access/)).toBeOnTheScreen()
	expect(await phone.shielded()).toEqual(['Clips'])

	await press('Retry')
	expect(button('Retry')).toBeOnTheScreen()
	mockToasts.isBroken = false
	await press('Retry')
	await unlockWith('Work', TAG)
	expectState('Work', 'Unlocked')
})
