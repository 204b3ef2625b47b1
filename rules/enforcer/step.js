import { HOUR } from '../time/units'
import { localTime } from '../time/zone'
import { advance, nextEdge } from './advance'
import { afterSetBack, isOn, readHolds } from './holds'

/** The clock and the uptime drift apart by a few seconds without anyone setting the clock. */
const DRIFT = 10

/** What an enforcer that remembers nothing starts from. */
const memoryFrom = (plan) => ({ rev: null, holds: {}, at: plan.at, zone: plan.zone, seq: 0, journal: [] })

/** Seconds by which the clock was set forward, or back if negative, since the last wake-up. */
const movedSince = (last, { now, uptime }) => {
	// After a restart, at least the new uptime has passed. Format 1 kept none.
	const passed = uptime >= last.uptime ? uptime - last.uptime : uptime < last.uptime ? uptime : 0
	const moved = now - last.at - passed
	return Math.abs(moved) > DRIFT ? moved : 0
}

/** Advances one block, and names the event to tell the user of, if any. */
const follow = (before, terms, moment) => {
	let event = null
	const holds = advance(before, terms, moment, (name, from, to) => {
		if (isOn(from) !== isOn(to)) {
			event = name
		} else if (name === 'breakOver') {
			event = 'breakOverFree'
		}
	})
	return { holds, event }
}

/** A notice that a block has ended must not let the user think that its apps are free, or will stay so. */
const caveatOf = (plan, { holds, terms }, on, { now, zone }) => {
	if (on.length > 0) {
		return plan.caveats?.othersOn
	}
	const edge = nextEdge(holds, terms, { now, zone })
	return edge <= now + HOUR && isOn(advance(holds, terms, { now: edge, zone })) ? plan.caveats?.startsSoon : null
}

/**
 * One wake-up of the enforcer: which blocks are on now, whatever woke it. It also exists in Swift, and generated cases
 * hold the two equal.
 *
 * @param {import('../shapes').Plan} plan
 * @param {import('../shapes').Memory|null} remembered - What the previous step returned.
 * @param {object} moment - `{ now, uptime, zoneName, zone, sides, stands, accessLost }`. `uptime` counts through sleep
 *   and restarts at boot. `sides` has a burst's verdicts by block id. `stands`: this wake-up knows access to stand.
 * @returns {object} `{ memory, on, guarding, notices }`. `guarding`: a block is on or on a break, so the switches act.
 */
export const step = (plan, remembered, moment) => {
	const { now, uptime, zoneName, zone, sides = {}, stands = false, accessLost = false } = moment
	const last = remembered ?? memoryFrom(plan)
	const lastStoodAt = last.stoodAt ?? last.at
	const lastReached = last.reached ?? last.at
	const memory = {
		rev: plan.rev,
		holds: {},
		at: now,
		reached: Math.max(lastReached, now),
		uptime,
		zone: zoneName,
		stoodAt: stands ? now : lastStoodAt,
		seq: Math.max(last.seq, plan.ack),
		journal: last.journal.filter((entry) => entry.seq > plan.ack),
	}
	const record = (entry) => {
		memory.seq += 1
		memory.journal.push({ seq: memory.seq, at: now, after: last.at, zone: zoneName, ...entry })
	}

	// Lost access voids every selection in the plan, so nothing is on until the app has sent a new one.
	const lossKnown = memory.journal.some((entry) => entry.type === 'accessLost')
	if (accessLost || lossKnown) {
		const isNews = !lossKnown && plan.blocks.length > 0
		if (isNews) {
			record({ type: 'accessLost', after: lastStoodAt })
		}
		return { memory, on: [], guarding: false, notices: isNews ? [{ id: 'access', ...plan.accessNotice }] : [] }
	}

	// While the clock is behind a time that it has shown, the app must learn how it gets back there.
	const moved = movedSince(last, moment)
	const isCatchingUp = last.at < lastReached && (moved > 0 || now >= lastReached)
	if (plan.blocks.length > 0 && (moved < 0 || isCatchingUp || zoneName !== last.zone)) {
		record({ type: 'clock', moved })
	}

	const blocks = plan.blocks.map(({ id, windows, starts = [], stay = false, place, notices, ...block }) => {
		const terms = { windows, starts, stay }
		const stored = readHolds((last.rev === plan.rev && last.holds[id]) || block.holds, windows, zone)
		const before = moved < 0 ? afterSetBack(stored, -moved, localTime(zone, now)) : stored
		const { holds, event } = follow(before, terms, { now, zone, side: place && sides[id] })
		if (holds.side !== before.side || holds.checking !== before.checking) {
			record({ type: 'place', blockId: id, side: holds.side })
		}
		memory.holds[id] = holds
		return { id, holds, terms, text: notices[event] }
	})
	const on = blocks.filter(({ holds }) => isOn(holds)).map(({ id }) => id)
	const noticeOf = (block) => {
		const caveat = isOn(block.holds) ? null : caveatOf(plan, block, on, moment)
		return { id: block.id, title: block.text.title, body: caveat ? `${block.text.body} ${caveat}` : block.text.body }
	}
	const guarding = on.length > 0 || blocks.some(({ holds }) => holds.breakEnd !== null)
	return { memory, on, guarding, notices: blocks.filter(({ text }) => text).map(noticeOf) }
}
