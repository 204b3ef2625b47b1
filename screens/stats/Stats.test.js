import { fireEvent, screen } from '@testing-library/react-native'

import { phone as barePhone } from '../../preview/phone/phone'
import { seedHistory } from '../../preview/seedHistory'
import { DAY, HOUR, MINUTE } from '../../rules/time/units'
import { blockNow } from '../../store/blocks'
import { unlockInEmergency } from '../../store/unlocking'
import { phone, press, settle, startApp } from '../../testing/startApp'
import { addBlock, addSchedule, startOnboarded, unlockWithKey } from '../../testing/storeSteps'

/** `prepare` gets `focus(seconds, end)`, which runs one session of the block "Work". */
const prepareHistory = async (prepare) => {
	const app = await startOnboarded()
	const work = await addBlock(app)
	const focus = async (seconds, end = unlockWithKey(work.id, work.key)) => {
		await app.dispatch(blockNow(work.id))
		await phone.advance(seconds)
		await app.dispatch(end)
	}
	await phone.set24Hour(true)
	await prepare?.({ app, work, focus })
	await phone.quitApp()
}

const openStats = async () => {
	await startApp()
	await press('Stats')
}

const figures = () =>
	['streak-current', 'streak-best', 'focus-hours'].map((id) => String(screen.getByTestId(id).props.children))

const headings = () =>
	screen
		.getAllByRole('heading')
		.slice(1)
		.map(({ props }) => props.children)

const bytesReadBy = async (action) => {
	const before = (await phone.counts()).bytesRead
	await action()
	return (await phone.counts()).bytesRead - before
}

test('acceptance check 10: two days of 45 minutes make a streak of 2, and an emergency on day 3 ends it', async () => {
	await prepareHistory(async ({ work, focus }) => {
		await focus(45 * MINUTE)
		await phone.advance(DAY)
		await focus(45 * MINUTE)
		await phone.advance(DAY)
		await focus(45 * MINUTE, unlockInEmergency(work.id, 'UNLOCK'))
	})
	await openStats()
	expect(figures()).toEqual(['2', '2', '2.2'])
	expect(headings()).toEqual(['Today', 'Yesterday', 'Mon, Mar 8, 2027'])
	expect(screen.getByText('Started by hand, emergency unblock')).toBeOnTheScreen()

	await phone.setTime('2027-03-11T00:00:00-05:00')
	expect(figures()).toEqual(['0', '2', '2.2'])
})

test('a session of 57 min 14 s reads 57 min', async () => {
	await prepareHistory(({ focus }) => focus(57 * MINUTE + 14))
	await openStats()
	expect(screen.getByTestId('session')).toHaveTextContent(/Work57 min09:00 – 09:57Started by hand, ended by key/)
})

test('a scheduled session shows while it runs, and then with its true end', async () => {
	await prepareHistory(({ app, work }) => addSchedule(app, work.id, '21:00-09:00', [1]))
	await openStats()
	expect(screen.getByText('No sessions yet')).toBeOnTheScreen()
	expect(figures()).toEqual(['0', '0', '0'])

	await phone.setTime('2027-03-08T21:40:00-05:00')
	expect(screen.getByTestId('session')).toHaveTextContent(/40 minSince 21:00Started on schedule, still running/)
	expect(figures()).toEqual(['1', '1', '0.6'])

	expect((await phone.running()).timers).toBeGreaterThan(0)
	await phone.leaveApp()
	expect((await phone.running()).timers).toBe(0)

	await phone.setFault('callbacks', 'lost')
	await phone.sleepUntil('2027-03-09T09:01:00-05:00')
	await phone.openApp()
	expect(screen.getByTestId('session')).toHaveTextContent(/12 h 0 min21:00 – 09:00 next day/)
})

test('with the clock set back before its start, an open session reads 0 min', async () => {
	await prepareHistory(({ app, work }) => addSchedule(app, work.id, '22:00-06:00'))
	await openStats()
	await phone.setTime('2027-03-08T23:00:00-05:00')
	await phone.setTime('2027-03-08T21:00:00-05:00')
	expect(screen.getByTestId('session')).toHaveTextContent(/Work0 minSince 21:00/)
})

test('a day that spans two stored weeks has one heading, and travel does not move its sessions', async () => {
	await prepareHistory(async ({ focus }) => {
		await phone.setTime('2027-03-13T18:00:00-05:00')
		await focus(2 * HOUR)
		await focus(HOUR)
		await phone.advance(3 * DAY)
		await phone.setZone('Asia/Tokyo')
	})
	await openStats()
	expect(headings()).toEqual(['Sat, Mar 13, 2027'])
	expect(screen.getAllByText(/ – /).map(({ props }) => props.children)).toEqual(['20:00 – 21:00', '18:00 – 20:00'])
})

test('opening reads only recent weeks, scrolling reads older ones, and nothing is read out of view', async () => {
	await barePhone.openApp()
	await seedHistory(2000)
	await barePhone.quitApp()
	await startApp()
	const stored = JSON.stringify((await phone.dump()).asyncStorage).length
	expect(await bytesReadBy(() => press('Stats'))).toBeLessThan(stored / 5)

	const scrollTo = async (y) => {
		await fireEvent.scroll(screen.getByTestId('history'), { nativeEvent: { contentOffset: { x: 0, y } } })
		await settle()
	}
	for (let y = 0; y < 40_000 && !screen.queryByText('Wed, Feb 10, 2027'); y += 800) {
		await scrollTo(y)
	}
	expect(screen.getByText('Wed, Feb 10, 2027')).toBeOnTheScreen()

	await press('Settings')
	expect(await bytesReadBy(() => phone.advance(DAY))).toBe(0)
})

test('a slow read shows no figure, and a failed one can be tried again', async () => {
	await prepareHistory(({ focus }) => focus(HOUR))
	await startApp()
	await phone.setFault('storageReads', true)
	await press('Stats')
	expect(screen.getByRole('alert')).toHaveTextContent(/Your history could not be read/)
	expect(screen.queryByTestId('streak-current')).toBeNull()

	await phone.setFault('storageReads', null)
	await phone.setFault('storageDelay', 10)
	await press('Retry')
	expect(screen.getByLabelText('Loading history')).toBeOnTheScreen()
	expect(screen.queryByTestId('streak-current')).toBeNull()

	await phone.setFault('storageDelay', null)
	await phone.advance(10)
	expect(figures()).toEqual(['1', '1', '1'])
})

test('a damaged week is reported, and the others still show', async () => {
	await prepareHistory(async ({ focus }) => {
		await focus(HOUR)
		await phone.advance(7 * DAY)
		await focus(HOUR)
	})
	const dump = await phone.dump()
	dump.asyncStorage[Object.keys(dump.asyncStorage).find((key) => key.startsWith('history:week:'))] = '{"rows":['
	await phone.restore(dump)
	await openStats()
	expect(screen.getByText(/Sessions from 1 week could not be read/)).toBeOnTheScreen()
	expect(screen.getAllByTestId('session')).toHaveLength(1)
})
