import { isGoodFix, sideOf } from '../../rules/enforcer/place'
import { step } from '../../rules/enforcer/step'
import { DAY } from '../../rules/time/units'

import { followWakeUps } from './activities'
import { canReadMemory, isProtectedDataAvailable, loadMemory, loadPlan, parsePlan, storeMemory } from './appGroup'
import { now, uptime } from './clock'
import { followPlaces } from './location'
import { post } from './notifications'
import { call, emit, isAlive, write } from './process'
import { access, isAccessLost, renewCanary, writeShields } from './screenTime'
import { soon } from './settle'
import { failure, state } from './state'
import { zoneTable } from './zoneTable'

const tableAround = (name, times) => zoneTable(name, Math.min(...times) - 16 * DAY, Math.max(...times) + 32 * DAY)

/** An older fix never overrules a newer one, unless the clock has since been set back past the newer. */
const sidesShownBy = (fix, plan) => {
	const { fixAt = 0 } = state.live
	if (!isGoodFix(fix, now()) || (fix.at < fixAt && fixAt <= now())) {
		return {}
	}
	state.live.fixAt = fix.at
	return Object.fromEntries(plan.blocks.filter(({ place }) => place).map(({ id, place }) => [id, sideOf(fix, place)]))
}

/** Steps 1 to 4 of a wake-up in docs/enforcer.md. Returns the notices. */
const enforce = (fix) => {
	const { zone, counts, problems } = state.live
	counts.wakeUps += 1
	const plan = loadPlan()
	problems.memory = plan !== null && !canReadMemory() ? 'The record of wake-ups cannot be read just now.' : null
	if (plan === null || !canReadMemory()) {
		return []
	}
	const at = now()
	const accessLost = isAccessLost()
	const { memory, on, guarding, notices } = step(plan, loadMemory(), {
		now: at,
		uptime: uptime(),
		zoneName: zone,
		zone: tableAround(zone, [at]),
		sides: accessLost ? {} : sidesShownBy(fix, plan),
		stands: !accessLost && access() === 'granted',
		accessLost,
	})
	const selections = plan.blocks.filter((block) => on.includes(block.id)).map((block) => block.selection)
	writeShields(selections, guarding ? plan.switches : {})
	storeMemory(memory)
	renewCanary()
	return notices
}

/** A wake-up that the app did not ask for. */
export const wakeUnasked = (fix = null) => {
	enforce(fix).forEach((notice) => post(notice, 'enforcer'))
	emit('enforcer')
}

/** Only the app's own calls register regions and activities, and each call retries what failed. */
const register = () => {
	const plan = loadPlan()
	if (plan === null) {
		return
	}
	const { problems } = state.live
	const failedBefore = Boolean(problems.wakeUps)
	problems.regions = followPlaces(plan.blocks)
	problems.wakeUps = state.disk.permissions.screenTime === 'granted' ? followWakeUps(plan.wakeUps) : null
	if (Boolean(problems.wakeUps) !== failedBefore) {
		soon(() => emit('enforcer'))
	}
}

const listProblems = () =>
	Object.entries(state.live.problems).flatMap(([code, message]) => (message ? { code, message } : []))

export const wake = ({ fix, since, zone } = {}) =>
	call(() => {
		const notices = enforce(fix)
		register()
		const plan = loadPlan()
		const journal = (loadMemory()?.journal ?? []).filter((entry) => plan === null || entry.seq > plan.ack)
		const times = [now(), since, plan?.at, ...journal.flatMap(({ at, after }) => [at, after])].filter(Number.isFinite)
		const names = new Set([state.live.zone, zone, plan?.zone, ...journal.map((entry) => entry.zone)].filter(Boolean))
		return {
			now: now(),
			zone: state.live.zone,
			zones: Object.fromEntries([...names].map((name) => [name, tableAround(name, times)])),
			uses24Hour: state.disk.settings.uses24Hour,
			protectedData: isProtectedDataAvailable(),
			access: access(),
			location: state.disk.permissions.location,
			shielding: state.disk.screenTime.tokens.length > 0,
			journal: journal.map((entry) => ({ ...entry })),
			notices,
			problems: listProblems(),
		}
	})

export const writePlan = (text) =>
	call((app) => {
		const plan = parsePlan(text)
		if (plan === null) {
			throw failure('The plan is not valid.')
		}
		// A full disk does not stop this write: the enforcer keeps a reserve of space for it.
		if (!canReadMemory() || state.live.faults.planWrites) {
			throw failure('The plan could not be stored.')
		}
		const memory = loadMemory()
		if (memory?.journal.some((entry) => entry.seq > plan.ack)) {
			return { written: false, problems: listProblems() }
		}
		write(app, () => {
			state.disk.appGroup.plan = text
			if (memory !== null) {
				storeMemory({ ...memory, rev: null, holds: {} })
			}
		})
		if (isAlive(app)) {
			enforce(null).forEach((notice) => post(notice, 'enforcer'))
			register()
		}
		return { written: true, problems: listProblems() }
	})
