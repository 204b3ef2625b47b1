import fc from 'fast-check'

import { peek } from '../../preview/phone/peek'
import { phone } from '../../preview/phone/phone'
import { HOME, metresFrom } from '../../testing/storeSteps'
import { sync } from '../../store/transact'
import { DAY, windowsBetween } from './model/calendar'
import { seeFix } from './model/world'

export const ZONES = ['America/New_York', 'Europe/London', 'Asia/Tokyo', 'Australia/Lord_Howe', 'Pacific/Honolulu']

/** With the radii in userSteps.js, every distance is at least 5 m from a boundary, with or without its accuracy. */
const reading = fc.record({
	metres: fc.constantFrom(0, 0, 0, 30, 60, 90, 150, 180, 450, 1500),
	accuracy: fc.constantFrom(10, 10, 10, 60, 60, 100, 101, 250, -1),
})
const stray = fc.record({ reading, age: fc.constantFrom(0, 30, 31, 600) })

const positionOf = ({ metres, accuracy }) => metresFrom(HOME, metres, accuracy)
const strayOf = (given) => ({ ...positionOf(given.reading), age: given.age, at: peek.now() - given.age })

const setTime = (trial, at) => trial.happen(() => phone.setTime(at))

const setPermission = (trial, name, value, changes) => {
	Object.assign(trial.model, changes, { proof: null })
	return trial.happen(() => phone.setPermission(name, value))
}

export const setScreenTime = (trial, access) =>
	setPermission(trial, 'screenTime', access ? 'granted' : 'denied', access ? { access } : { access, accessLost: true })

const fault = (weight, name, values) => ({
	weight,
	inputs: { value: fc.constantFrom(null, null, ...values) },
	run: (trial, { value }) => {
		trial.faults[name] = value
		return trial.happen(() => phone.setFault(name, value))
	},
})

/** What happens to the phone, with the app open or not. */
export const PHONE_STEPS = {
	wait: {
		weight: 16,
		inputs: { seconds: fc.constantFrom(1, 59, 240, 600, 1800, 1800, 3600, 7200, 30_000, DAY) },
		run: (trial, { seconds }) => setTime(trial, peek.now() + seconds),
	},
	waitForEdge: {
		weight: 8,
		inputs: { early: fc.constantFrom(0, 0, 1) },
		run: (trial, { early }) => {
			const now = peek.now()
			const edges = trial.model.schedules
				.flatMap((schedule) => windowsBetween([schedule], trial.zone, now, now + DAY))
				.flatMap(({ start, end }) => [start, end])
			return setTime(trial, Math.min(now + DAY, ...edges.filter((edge) => edge > now)) - early)
		},
	},
	jump: {
		weight: 5,
		inputs: { seconds: fc.constantFrom(-1, -600, -1800, -3600, -7200, -30_000, -DAY, -14 * DAY, 14 * DAY, 3 * DAY) },
		run: (trial, { seconds }) => setTime(trial, peek.now() + seconds),
	},
	fly: {
		weight: 2,
		inputs: { zone: fc.constantFrom(...ZONES) },
		run: (trial, { zone }) => {
			trial.zone = zone
			return trial.happen(() => phone.setZone(zone))
		},
	},
	move: {
		weight: 16,
		inputs: { to: reading, strays: fc.array(stray, { maxLength: 1 }) },
		run: (trial, { to, strays }) => {
			const readings = trial.faults.regionEvents === 'late' ? [] : strays.map(strayOf)
			trial.position = positionOf(to)
			return trial.happen(() => phone.moveTo(trial.position, readings), readings)
		},
	},
	/** The Unlock screen hands every fix to the store, unfiltered. */
	fixOnScreen: {
		weight: 4,
		inputs: { given: stray },
		run: async (trial, { given }) => {
			if (trial.inFront) {
				const { age, ...fix } = strayOf(given)
				await trial.app.dispatch(sync(fix))
				seeFix(trial.model, { ...fix, age })
				await trial.check()
			}
		},
	},
	screenTime: {
		weight: 3,
		inputs: { revoke: fc.constantFrom(false, false, false, false, true) },
		run: (trial, { revoke }) => (revoke || !trial.model.access) && setScreenTime(trial, !trial.model.access),
	},
	location: {
		weight: 2,
		inputs: { value: fc.constantFrom('whenInUse', 'approximate', 'denied') },
		run: (trial, { value }) => {
			const location = trial.model.location === 'always' ? value : 'always'
			return setPermission(trial, 'location', location, { location })
		},
	},
	callbacks: fault(2, 'callbacks', ['lost', 'late', 'doubled']),
	regionEvents: fault(2, 'regionEvents', ['lost', 'late', 'doubled']),
	storageWrites: fault(1, 'storageWrites', [true]),
	storageReads: fault(1, 'storageReads', [true]),
}
