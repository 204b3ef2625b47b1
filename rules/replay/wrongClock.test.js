import { aBlock, aSchedule, aState, momentAt, on, UTC } from '../../testing/ruleScenes'
import { NO_HOLDS } from '../enforcer/holds'
import { afterStrikes, strikesOf } from '../history/strikes'
import { HOUR } from '../time/units'
import { catchUp } from './catchUp'

const zones = { UTC, East: [[0, 2 * HOUR]] }

/** Reads the clock at each of these times in turn. One may be `[time, zoneName]`. */
const historyAfter = (schedules, ...readings) => {
	const state = readings.reduce((before, reading) => {
		const [time, zoneName = before.zoneName] = [reading].flat()
		const entry = { seq: before.ack + 1, type: 'clock', at: on(time), after: before.at, zone: zoneName }
		return catchUp(before, momentAt(time, { zones, zoneName, zone: zones[zoneName], journal: [entry] }))
	}, aState({ schedules }))
	return afterStrikes(state.unsaved, strikesOf(state)).map(({ startedAt, endedAt }) => [startedAt, endedAt])
}

const spans = (...pairs) => pairs.map((pair) => pair.map((time) => on(time)))
const workday = [aSchedule()]

test.each([
	['hours', 'Mon 10:00'],
	['a minute', 'Mon 16:59'],
])('a clock set back by %s into a window that had ended leaves it one session', (_, time) => {
	expect(historyAfter(workday, 'Mon 17:00', time, 'Mon 18:00')).toEqual(spans(['Mon 09:00', 'Mon 17:00']))
})

test('a window that the clock only leapt into is no part of history', () => {
	expect(historyAfter(workday, 'Mon 16:00', 'Mon 08:00', 'Mon 08:59')).toEqual([])
})

test('a clock set back to before a flight does not date the window by the new zone', () => {
	expect(historyAfter(workday, 'Mon 20:00', ['Mon 20:00', 'East'], 'Mon 10:00', 'Mon 16:00')).toEqual(
		spans(['Mon 09:00', 'Mon 10:00'], ['Mon 10:00', 'Mon 15:00']),
	)
})

test('a second step back cuts off an earlier session, and does not hide it for the one that was resumed', () => {
	const twice = [aSchedule(), aSchedule({ id: 'next', weekdays: [2] })]
	const history = historyAfter(twice, 'Mon 20:00', ['Mon 20:00', 'East'], 'Tue 18:00', 'Tue 10:00', 'Mon 14:00')
	expect(history).toEqual(spans(['Mon 09:00', 'Mon 14:00']))
})

test('a window goes on into the new zone’s, though the flight is noticed only after its end', () => {
	const evening = [aSchedule(), aSchedule({ id: 'late', startMin: 1020, endMin: 1380 })]
	expect(historyAfter(evening, 'Mon 16:00', ['Mon 22:00', 'East'])).toEqual(spans(['Mon 09:00', 'Mon 21:00']))
})

test('a session that went on through one step back, and then ended, is hidden by a second', () => {
	const held = aBlock({ holds: { ...NO_HOLDS, place: true }, place: { lat: 0, lng: 0, radius: 150 } })
	const session = { id: 's0-1', blockId: 'work', source: 'SCHEDULE', startedAt: on('Mon 09:00'), endedAt: null }
	const late = aState({
		at: on('Sat 12:00'),
		serial: 1,
		schedules: workday,
		blocks: [{ ...held, session, actedAt: on('Sat 11:00') }],
	})
	const journal = [{ seq: 1, type: 'place', blockId: 'work', side: 'far', at: on('Mon 11:00') }]
	const readings = [momentAt('Mon 10:00'), momentAt('Mon 18:00', { journal }), momentAt('Mon 08:00')]
	const state = readings.reduce(catchUp, late)
	expect([state.unsaved.length, afterStrikes(state.unsaved, strikesOf(state))]).toEqual([1, []])
})
