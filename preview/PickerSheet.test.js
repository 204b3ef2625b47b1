import { screen } from '@testing-library/react-native'

import { press, startApp } from '../testing/startApp'

const openPicker = async () => {
	await startApp()
	await press('Continue')
	await press('Choose apps')
}

test('the count follows each tick, and Refresh keeps the ticks', async () => {
	await openPicker()
	for (const name of ['Clips', 'News', 'Games', 'Refresh']) await press(name)
	expect(screen.getByText('Apps: 2 · Categories: 1 · Websites: 0')).toBeOnTheScreen()
	expect(screen.getByRole('checkbox', { name: 'Clips' })).toBeChecked()
})

test('the 51st app brings a warning', async () => {
	await openPicker()
	const puzzles = Array.from({ length: 48 }, (_, index) => `Puzzle ${String(index + 1).padStart(2, '0')}`)
	for (const name of [...puzzles, 'Clips', 'News']) await press(name)
	expect(screen.queryByText(/Over 50/)).toBeNull()
	await press('Maps')
	expect(screen.getByText(/Over 50/)).toBeOnTheScreen()
})
