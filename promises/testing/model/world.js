import { DAY, windowAt, windowsBetween } from './calendar'

// What the product promises, as plain data that is changed in place. It shares no code with the rules that it judges.

const PERIOD = 14 * DAY
const METRES_PER_DEGREE = 111_250

export const newModel = (at, zone) => ({
	at,
	zone,
	access: true,
	accessLost: false,
	location: 'always',
	blocks: [],
	schedules: [],
	sessions: [],
	switches: { denyAppRemoval: true, automaticClock: true },
	proof: null,
	newestFix: null,
	ledger: { first: at, used: {} },
})

/** `until` is the running window's end, and `released` the last instant at which all holds were removed. */
export const NO_HOLDS = { manual: false, away: false, until: null, released: null }
export const INSIDE = { outside: false, clearlyOutside: false, absenceSpent: false }

export const isBlocking = (block) => block.manual || block.away || block.until !== null

export const schedulesOf = (model, block) => model.schedules.filter(({ blockId }) => blockId === block.id)

export const shieldedApps = (model) =>
	model.accessLost ? [] : [...new Set(model.blocks.filter(isBlocking).flatMap(({ apps }) => apps))].sort()

export const hold = (model, block, holds, source, at = model.at) => {
	if (!isBlocking(block)) {
		const { id: blockId, name: blockName, method } = block
		model.sessions.push({ blockId, blockName, method, source, startedAt: at, endedAt: null, endReason: null })
	}
	Object.assign(block, holds)
}

const letGo = (model, block, holds, endReason, at = model.at) => {
	Object.assign(block, holds)
	const session = model.sessions.findLast(({ blockId, endedAt }) => blockId === block.id && endedAt === null)
	if (session && !isBlocking(block)) {
		Object.assign(session, { endedAt: Math.max(at, session.startedAt), endReason })
	}
}

export const release = (model, block, endReason) => {
	const released = windowAt(schedulesOf(model, block), model.zone, model.at) ? model.at : null
	letGo(model, block, { ...NO_HOLDS, released, absenceSpent: block.outside }, endReason)
}

export const isSpent = (block, window) =>
	block.released !== null && window.start <= block.released && block.released < window.end

const runWindows = (model, block, from, to) => {
	const endBy = (at) =>
		block.until !== null && block.until <= at && letGo(model, block, { until: null }, 'SCHEDULE_END', block.until)
	for (const window of block.apps ? windowsBetween(schedulesOf(model, block), model.zone, from, to) : []) {
		// A window that was under way at the last look, and was not taken up then, is a new zone's or a new schedule's.
		const start = window.start > from || block.until !== null ? Math.max(window.start, from) : to
		endBy(start)
		if (start < window.end && !isSpent(block, window)) {
			hold(model, block, { until: Math.max(window.end, block.until) }, 'SCHEDULE', start)
		}
	}
	endBy(to)
}

/** Starts whatever should be holding at this moment. */
export const startHolds = (model) => {
	for (const block of model.blocks) {
		forgetSpent(model, block)
		runWindows(model, block, model.at, model.at)
		if (block.outside && !block.absenceSpent) {
			hold(model, block, { away: true }, 'LOCATION')
		}
	}
}

/** A window is spent only until the clock leaves it, either way. */
const forgetSpent = (model, block) => {
	const window = windowAt(schedulesOf(model, block), model.zone, model.at)
	if (!(window && isSpent(block, window))) {
		block.released = null
	}
}

/** The phone looks at the clock. It cannot know when a zone changed, so the time since its last look is in the new one. */
export const wakeUp = (model, now, zone) => {
	model.zone = zone
	for (const block of model.blocks) {
		if (model.accessLost) {
			letGo(model, block, { ...NO_HOLDS, ...INSIDE, apps: null }, null)
		} else if (now > model.at) {
			runWindows(model, block, model.at, now)
		}
	}
	Object.assign(model, { at: now, accessLost: false, newestFix: model.accessLost ? null : model.newestFix })
	startHolds(model)
}

/** Good to a few metres over a town, so the tests keep their positions that far from every boundary. */
export const metresBetween = (a, b) =>
	METRES_PER_DEGREE * Math.hypot(a.lat - b.lat, (a.lng - b.lng) * Math.cos((a.lat * Math.PI) / 180))

export const isTrusted = ({ accuracy, age = 0 }) => accuracy >= 0 && accuracy <= 100 && age <= 30

export const seeFix = (model, fix) => {
	const takenAt = model.at - (fix.age ?? 0)
	if (!isTrusted(fix) || (takenAt < model.newestFix && model.newestFix <= model.at)) {
		return
	}
	model.newestFix = takenAt
	for (const block of model.blocks.filter(({ place, apps }) => place && apps)) {
		const beyond = metresBetween(block.place, fix) - block.place.radius
		if (beyond > 0) {
			block.outside = true
			block.clearlyOutside ||= beyond > fix.accuracy
		} else if (block.outside) {
			if (block.clearlyOutside) {
				release(model, block, 'RETURNED')
			}
			letGo(model, block, { ...INSIDE, away: false }, 'RETURNED')
		}
	}
	startHolds(model)
}

const periodOf = ({ at, ledger }) => ledger.first + Math.floor((at - ledger.first) / PERIOD) * PERIOD

/** Only the app keeps the allowance, so only a clock that it sees can open an earlier period. */
export const appLooks = (model) => {
	const { ledger } = model
	if (model.at < ledger.first) {
		const first = periodOf(model)
		ledger.used[first] = ledger.used[ledger.first]
		ledger.first = first
	}
}

export const emergenciesLeft = (model) => 3 - (model.ledger.used[periodOf(model)] ?? 0)

export const payEmergency = (model) => {
	model.ledger.used[periodOf(model)] = 4 - emergenciesLeft(model)
}
