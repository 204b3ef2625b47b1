import { screen } from '@testing-library/react-native'

import { phone, press, startApp, type } from '../../../testing/startApp'
import { addBlock, startOnboarded } from '../../../testing/storeSteps'

/** Opens Schedules with a block "Work" that shields Clips, and whatever `prepare` adds. */
export const openSchedules = async (prepare, block) => {
	const app = await startOnboarded()
	const work = await addBlock(app, block)
	await prepare?.(app, work)
	await phone.quitApp()
	await startApp()
	await press('Schedules')
}

export const fillIn = async (days, start, end) => {
	await press('Add schedule')
	for (const day of days) {
		await press(day)
	}
	await type('Start', start)
	await type('End', end)
}

export const shieldedAt = async (time) => {
	await phone.setTime(`2027-03-${time}:00-05:00`)
	return phone.shielded()
}

export const expectAlert = (text) => expect(screen.getByRole('alert')).toHaveTextContent(text)
