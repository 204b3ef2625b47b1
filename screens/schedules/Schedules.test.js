import { screen } from '@testing-library/react-native'

import { MAX_SCHEDULES } from '../../rules/schedules/edit'
import { blockNow } from '../../store/blocks'
import { confirm, flip, phone, press, startApp, type } from '../../testing/startApp'
import { addBlock, addSchedule, startOnboarded, unlockWithKey } from '../../testing/storeSteps'

const AT_ONCE = /saving starts blocking at once/

/** Opens Schedules with a block "Work" that shields Clips, and whatever `prepare` adds. */
const openSchedules = async (prepare) => {
	const app = await startOnboarded()
	const work = await addBlock(app)
	await prepare?.(app, work)
	await phone.quitApp()
	await startApp()
	await press('Schedules')
}

const fillIn = async (days, start, end) => {
	await press('Add schedule')
	for (const day of days) {
		await press(day)
	}
	await type('Start', start)
	await type('End', end)
}

const shieldedAt = async (time) => {
	await phone.setTime(`2027-03-${time}:00-05:00`)
	return phone.shielded()
}

const expectAlert = (text) => expect(screen.getByRole('alert')).toHaveTextContent(text)

test('acceptance check 8: a Monday 22:00 to 06:00 schedule blocks at 23:00 and is over at 06:01', async () => {
	await openSchedules()
	expect(screen.getByText('No schedules.')).toBeOnTheScreen()
	await fillIn(['Mon'], '22:00', '06:00')
	expect(screen.getByRole('radio', { name: 'Work' })).toBeChecked()
	expect(screen.queryByText(AT_ONCE)).toBeNull()
	await press('Save')

	await phone.set24Hour(true)
	expect(screen.getByRole('switch', { name: 'Work, 22:00 – 06:00, Mon, Overnight' })).toBeChecked()
	await phone.set24Hour(false)
	expect(screen.getByText('10:00 PM – 6:00 AM')).toBeOnTheScreen()

	expect(await shieldedAt('08T21:59')).toEqual([])
	expect(await shieldedAt('08T23:00')).toEqual(['Clips'])
	expect(await shieldedAt('09T06:01')).toEqual([])
	expect(await shieldedAt('09T23:00')).toEqual([])
})

test('a schedule that ends at midnight blocks at 23:59 and not at 00:00', async () => {
	await openSchedules()
	await fillIn(['Mon'], '22:00', '00:00')
	await press('Save')
	expect(await shieldedAt('08T23:59')).toEqual(['Clips'])
	expect(await shieldedAt('09T00:00')).toEqual([])
})

test('saving inside the window says so first, and the session starts then', async () => {
	await openSchedules()
	await phone.set24Hour(true)
	await phone.setTime('2027-03-08T10:05:00-05:00')
	await fillIn(['Mon'], '10:00', '11:00')
	expect(screen.getByText(AT_ONCE)).toBeOnTheScreen()
	await flip('Enabled')
	expect(screen.queryByText(AT_ONCE)).toBeNull()
	await flip('Enabled')
	await press('Save')

	expect(await phone.shielded()).toEqual(['Clips'])
	await press('Stats')
	expect(screen.getByText('Since 10:05')).toBeOnTheScreen()
})

test('a 15-minute schedule added to a manual session does not end it', async () => {
	await openSchedules((app, work) => app.dispatch(blockNow(work.id)))
	await fillIn(['Mon'], '09:00', '09:15')
	expect(screen.queryByText(AT_ONCE)).toBeNull()
	await press('Save')
	expect(await shieldedAt('08T09:16')).toEqual(['Clips'])
})

test('editing a window that the key has spent neither warns nor blocks', async () => {
	await openSchedules(async (app, work) => {
		await addSchedule(app, work.id, '08:00-10:00')
		await app.dispatch(unlockWithKey(work.id, work.key))
	})
	await press(/^Work, .*Every day/)
	await type('End', '11:00')
	expect(screen.queryByText(AT_ONCE)).toBeNull()
	await press('Save')
	expect(await phone.shielded()).toEqual([])
})

test('each mistake is named, and nothing entered is lost', async () => {
	await openSchedules((app) => addBlock(app, { name: 'Sleep', apps: ['News'] }))
	await fillIn([], '22:00', '')
	await press('Save')
	expectAlert('Choose a block.')
	await press('Sleep')
	await press('Save')
	expectAlert('Choose at least one day.')
	await press('Sat')
	await press('Sun')
	await press('Save')
	expectAlert('Set a start time and an end time.')
	await type('End', '22:00')
	await press('Save')
	expectAlert('The start and the end must be different times. For a whole day, turn on All day.')
	await type('End', '23:00')
	await press('Save')
	expect(screen.getByRole('button', { name: /^Sleep, .*Weekends/ })).toBeOnTheScreen()
})

test('a schedule can be turned off in the list, and deleted after a question', async () => {
	await openSchedules((app, work) => addSchedule(app, work.id, '10:00-11:00', [1, 2, 3, 4, 5]))
	await flip(/^Work/)
	expect(screen.getByRole('switch')).not.toBeChecked()
	expect(await shieldedAt('08T10:30')).toEqual([])

	await press(/^Work, .*Weekdays/)
	await press('Delete schedule')
	await press('Cancel')
	await press('Delete schedule')
	await confirm()
	expect(screen.getByText('No schedules.')).toBeOnTheScreen()
})

test('a window that starts while its editor is open cannot be shortened, deleted or turned off', async () => {
	await openSchedules((app, work) => addSchedule(app, work.id, '10:00-11:00'))
	await press(/^Work, .*Every day/)
	await phone.setTime('2027-03-08T10:10:00-05:00')
	await type('End', '10:15')
	await press('Save')
	expectAlert(/“Work” is blocking. Unlock it to shorten/)
	await type('End', '11:00')
	await press('Delete schedule')
	await confirm()
	expectAlert(/Unlock it to delete this schedule/)

	await press('Back')
	await flip(/^Work/)
	expect(screen.getByRole('switch')).toBeChecked()
	expect(screen.getByRole('button', { name: 'Unlock' })).toBeOnTheScreen()
	expect(await shieldedAt('08T10:30')).toEqual(['Clips'])
})

test('one schedule too many is refused before the editor opens', async () => {
	await openSchedules(async (app, work) => {
		for (let count = 0; count < MAX_SCHEDULES; count += 1) {
			await addSchedule(app, work.id, '10:00-11:00')
		}
	})
	await press('Add schedule')
	expectAlert('You can have up to 50 schedules. Delete one to make room.')
})

test('with no block, the way to create one is offered', async () => {
	await startOnboarded()
	await phone.quitApp()
	await startApp()
	await press('Schedules')
	expect(screen.getByRole('button', { name: 'Create a block' })).toBeOnTheScreen()
	await press('Add schedule')
	expect(screen.getByText('You need a block first')).toBeOnTheScreen()
})

test('a failed registration of wake-ups shows until it succeeds', async () => {
	await openSchedules()
	await phone.setFault('wakeUps', true)
	await fillIn(['Tue'], '10:00', '11:00')
	await press('Save')
	expect(screen.getByRole('alert')).toBeOnTheScreen()
	await phone.setFault('wakeUps', null)
	await phone.advance(1)
	expect(screen.queryByRole('alert')).toBeNull()
})
