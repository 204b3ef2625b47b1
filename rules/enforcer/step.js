import { enterWindow, isHeld, leaveEndedWindow, seeSide } from './holds'
import { windowAt } from './windows'

/** What an enforcer that remembers nothing starts from. */
const memoryFrom = (plan) => ({ rev: null, holds: {}, at: plan.at, zone: plan.zone, seq: 0, journal: [] })

/** A verdict ends the wait for one, whether or not the side is new. */
const takeVerdict = ({ checking, ...holds }, side, now) => seeSide(holds, side, now)

const causeOf = (before, timed, after) => {
	if (isHeld(timed) !== isHeld(after)) {
		return isHeld(after) ? 'left' : 'returned'
	}
	return isHeld(before) && !isHeld(after) ? 'ended' : null
}

/**
 * One wake-up of the enforcer: which blocks are on now, whatever woke it. It also exists in Swift, and generated cases
 * hold the two equal.
 *
 * @param {object} plan
 * @param {object|null} remembered - The memory that the previous step returned.
 * @param {object} moment - `{ now, uptime, zoneName, zone, sides, stands, accessLost }`. `uptime` counts through sleep
 *   and restarts at boot. `sides` has a burst's verdicts by block id. `stands`: this wake-up knows access to stand.
 * @returns {{ memory: object, on: string[], notices: object[] }}
 */
export const step = (plan, remembered, moment) => {
	const { now, uptime, zoneName, zone, sides = {}, stands = false, accessLost = false } = moment
	const last = remembered ?? memoryFrom(plan)
	const journal = last.journal.filter((entry) => entry.seq > plan.ack)
	let seq = Math.max(last.seq, plan.ack)
	const record = (entry) => {
		seq += 1
		journal.push({ seq, at: now, after: last.at, zone: zoneName, ...entry })
	}
	// The first release's memory has no `stoodAt`.
	const lastStoodAt = last.stoodAt ?? last.at
	const stoodAt = stands ? now : lastStoodAt
	const remember = (holds) => ({ rev: plan.rev, holds, at: now, uptime, zone: zoneName, stoodAt, seq, journal })

	// Lost access voids every selection in the plan, so nothing is on until the app has sent a new one.
	const lossKnown = journal.some((entry) => entry.type === 'accessLost')
	if (accessLost || lossKnown) {
		const isNews = !lossKnown && plan.blocks.length > 0
		if (isNews) {
			record({ type: 'accessLost', after: lastStoodAt })
		}
		return { memory: remember({}), on: [], notices: isNews ? [{ id: 'access', ...plan.accessNotice }] : [] }
	}

	if (plan.blocks.length > 0 && (now < last.at || zoneName !== last.zone)) {
		record({ type: 'clock' })
	}
	const holds = {}
	const on = []
	const notices = []
	for (const block of plan.blocks) {
		const before = (last.rev === plan.rev && last.holds[block.id]) || block.holds
		const covering = windowAt(block.windows, zone, now)
		const timed = enterWindow(leaveEndedWindow(before, now), covering)
		const side = block.place && sides[block.id]
		// The window is looked at again, so that a return outside any window leaves nothing spent.
		const after = side ? enterWindow(takeVerdict(timed, side, now), covering) : timed
		if (after.side !== timed.side) {
			record({ type: 'place', blockId: block.id, side: after.side })
		}
		const cause = causeOf(before, timed, after)
		if (cause) {
			notices.push({ id: block.id, ...block.notices[cause] })
		}
		if (isHeld(after)) {
			on.push(block.id)
		}
		holds[block.id] = after
	}
	return { memory: remember(holds), on, notices }
}
