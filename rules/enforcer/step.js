import { enterWindow, isHeld, leaveEndedWindow, seeSide } from './holds'
import { isGoodFix, sideOf } from './place'
import { windowAt } from './windows'

/** What an enforcer that remembers nothing starts from. */
const memoryFrom = (plan) => ({ rev: null, holds: {}, at: plan.at, zone: plan.zone, fixAt: null, seq: 0, journal: [] })

/** An older fix never overrules a newer one, unless the clock has since been set back past the newer. */
const isInOrder = (fix, fixAt, now) => fixAt === null || fix.at >= fixAt || fixAt > now

const causeOf = (before, timed, after) => {
	if (isHeld(timed) !== isHeld(after)) {
		return isHeld(after) ? 'left' : 'returned'
	}
	return isHeld(before) && !isHeld(after) ? 'ended' : null
}

/**
 * One wake-up of the enforcer: which blocks are on now, whatever woke it. This is the only logic that also exists in
 * Swift, and generated cases hold the two equal.
 *
 * @param {object} plan
 * @param {object|null} remembered - The memory that the previous step returned.
 * @param {object} moment - `{ now, zoneName, zone, fix, accessLost }`; the last two are optional.
 * @returns {{ memory: object, on: string[], notices: object[] }}
 */
export const step = (plan, remembered, { now, zoneName, zone, fix = null, accessLost = false }) => {
	const last = remembered ?? memoryFrom(plan)
	const journal = last.journal.filter((entry) => entry.seq > plan.ack)
	let seq = Math.max(last.seq, plan.ack)
	const record = (entry) => {
		seq += 1
		journal.push({ seq, at: now, after: last.at, zone: zoneName, ...entry })
	}
	const remember = (holds, fixAt) => ({ rev: plan.rev, holds, at: now, zone: zoneName, fixAt, seq, journal })

	// Lost access voids every selection in the plan, so nothing is on until the app has sent a new one.
	const lossKnown = journal.some((entry) => entry.type === 'accessLost')
	if (accessLost || lossKnown) {
		const isNews = !lossKnown && plan.blocks.length > 0
		if (isNews) {
			record({ type: 'accessLost' })
		}
		return { memory: remember({}, null), on: [], notices: isNews ? [{ id: 'access', ...plan.accessNotice }] : [] }
	}

	if (plan.blocks.length > 0 && (now < last.at || zoneName !== last.zone)) {
		record({ type: 'clock' })
	}
	const counts = isGoodFix(fix, now) && isInOrder(fix, last.fixAt, now)
	const holds = {}
	const on = []
	const notices = []
	for (const block of plan.blocks) {
		const before = (last.rev === plan.rev && last.holds[block.id]) || block.holds
		const covering = windowAt(block.windows, zone, now)
		const timed = enterWindow(leaveEndedWindow(before, now), covering)
		// The window is looked at again, so that a return outside any window leaves nothing spent.
		const after = counts && block.place ? enterWindow(seeSide(timed, sideOf(fix, block.place), now), covering) : timed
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
	return { memory: remember(holds, counts ? fix.at : last.fixAt), on, notices }
}
