import fc from 'fast-check'

import { peek } from '../preview/phone/peek'
import { phone } from '../preview/phone/phone'
import { addBlock, HOME, metresFrom, seconds } from '../testing/storeSteps'
import { saveBlock } from './testing/model/acts'
import { DAY } from './testing/model/calendar'
import { metresBetween } from './testing/model/world'
import { report } from './testing/report'
import { Trial } from './testing/Trial'

// Everything lies along one road, and is given in metres from home.
const PLACES = [
	{ name: 'Home', along: 0, radius: 150, apps: ['Clips', 'Arcade'] },
	{ name: 'Street', along: 200, radius: 400, apps: ['Chatter', 'Clips'] },
	{ name: 'Gym', along: 620, radius: 100, apps: ['Radio'] },
	{ name: 'Campus', along: 2700, radius: 600, apps: ['News', 'Pictures'] },
	{ name: 'Desk', along: 3000, radius: 50, apps: ['Bazaar', 'News'] },
]
/** Each day's stops, as `[hour of leaving, where to]`. */
const DAY_PLAN = [
	[8, 3000],
	[12, 2440],
	[13, 3000],
	[17, 600],
	[19, 0],
]
const STRIDE_M = 40
/** iOS reports a significant change of position about this often, which repairs a lost region event. */
const SIGNIFICANT_M = 500
const FIRST_DAY = '2027-03-01T00:00:00-05:00'

const noise = (accuracy) => fc.record({ accuracy, error: fc.nat(100), bearing: fc.nat(359) })

const luck = fc.record({
	isLost: fc.nat(9).map((number) => number === 0),
	/** A receiver may first give a cached fix from home, and then some coarse ones. */
	isCached: fc.boolean(),
	coarse: fc.array(noise(fc.integer({ min: 101, max: 1500 })), { maxLength: 2 }),
	settled: noise(fc.integer({ min: 5, max: 110 })),
})

const isOnAnEdge = (fix, place) =>
	[0, fix.accuracy].some((margin) => Math.abs(metresBetween(place, fix) - place.radius - margin) < 2)

/** The true position, off by up to the accuracy. One too near an edge for the model's geometry is moved on a little. */
const fixAt = (along, given, places) => {
	const fix = metresFrom(metresFrom(HOME, along), (given.accuracy * given.error) / 100, given.accuracy, given.bearing)
	return places.some((place) => isOnAnEdge(fix, place)) ? fixAt(along + 1, given, places) : fix
}

const crossingsBetween = (from, to) =>
	PLACES.filter(({ along, radius }) => Math.abs(from - along) <= radius !== Math.abs(to - along) <= radius).length

const setUpPlaces = async (trial) => {
	for (const { along, radius, ...form } of PLACES) {
		const centre = metresFrom(HOME, along)
		trial.position = centre
		await trial.happen(() => phone.moveTo(centre))
		const { id } = await addBlock(trial.app, { ...form, method: 'LOCATION', place: centre, radius })
		saveBlock(trial.model, { ...form, id, method: 'LOCATION', place: { ...centre, radius } }).apply()
	}
	trial.position = metresFrom(HOME, 0)
	await trial.happen(() => phone.moveTo(trial.position))
}

/** Every stride of the month, as `{ at, from, to }`. */
const strides = () => {
	const all = []
	let from = 0
	for (let day = 0; day < 30; day += 1) {
		for (const [hour, stop] of DAY_PLAN) {
			for (let at = seconds(FIRST_DAY) + day * DAY + hour * 3600; from !== stop; at += 30) {
				const to = from + Math.sign(stop - from) * STRIDE_M
				all.push({ at, from, to })
				from = to
			}
		}
	}
	return all
}

test('a month of commuting with the app closed: shields are right after every fix, and so is history', async () => {
	const trial = await Trial.start({ now: FIRST_DAY, zone: 'America/New_York' })
	await setUpPlaces(trial)
	await trial.leave(phone.quitApp)
	const places = trial.model.blocks.map(({ place }) => place)
	const month = strides()
	const draws = fc.sample(luck, { seed: 4, numRuns: month.length, unbiased: true })
	const seen = { crossings: 0, regionEvents: 0, lost: 0, significantChanges: 0, fixes: 0 }
	let lastSignificant = 0

	for (const [index, { at, from, to }] of month.entries()) {
		const { isLost, isCached, coarse, settled } = draws[index]
		const crossings = crossingsBetween(from, to)
		const isSignificant = Math.abs(to - lastSignificant) >= SIGNIFICANT_M
		lastSignificant = isSignificant ? to : lastSignificant
		seen.crossings += crossings
		seen.regionEvents += crossings > 0
		seen.lost += crossings > 0 && isLost
		seen.significantChanges += isSignificant

		await phone.sleepUntil(at)
		await phone.setFault('regionEvents', isSignificant || (crossings > 0 && !isLost) ? null : 'lost')
		const cached = isCached ? [{ ...HOME, accuracy: 10, age: 600, at: at - 600 }] : []
		const readings = [...cached, ...coarse.map((given) => fixAt(to, given, places))]
		const { fixes } = peek.counts()
		trial.position = fixAt(to, settled, places)
		await trial.happen(() => phone.moveTo(trial.position, readings), readings)
		seen.fixes += peek.counts().fixes - fixes
	}
	await trial.finish()

	const fixesPerCrossing = seen.fixes / seen.crossings
	report('Commuting', { ...seen, fixesPerCrossing, sessions: trial.model.sessions.length })
	expect(seen.lost).toBeGreaterThan(seen.regionEvents / 15)
	expect(trial.tally['ended RETURNED']).toBeGreaterThan(150)
	expect(fixesPerCrossing).toBeLessThan(5)
})
