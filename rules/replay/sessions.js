import { isHeld } from '../enforcer/holds'
import { nextSerial } from '../liveState'
import { DAY, dayOf } from '../time/units'
import { offsetAt } from '../time/zone'

/** The letter keeps spreadsheets from reading an id as a number or a date. */
export const sessionId = (startedAt, serial) => `s${startedAt.toString(36)}-${serial}`

/** A session has its own copy of these, so that history outlives the block. */
export const identityOf = (block) => ({ blockId: block.id, blockName: block.name, method: block.method })

const open = (state, block, source, at, zone) => {
	block.session = {
		id: sessionId(at, nextSerial(state)),
		...identityOf(block),
		source,
		startedAt: at,
		endedAt: null,
		endReason: null,
		startOffset: offsetAt(zone, at),
		endOffset: null,
	}
}

const close = (state, block, endReason, at, zone) => {
	const { startedAt } = block.session
	// The clock may have been set back past the start.
	const endedAt = Math.max(startedAt, at)
	const endOffset = offsetAt(zone, endedAt)
	state.outbox.push({ ...block.session, endedAt, endReason, endOffset })
	block.session = null
	block.lastEnd = { at, reason: endReason }

	const day = dayOf(endedAt, endOffset)
	const earlier = block.today?.day === day ? block.today.seconds : 0
	block.today = { day, seconds: earlier + endedAt - Math.max(startedAt, day * DAY - endOffset) }
}

/**
 * The only way that holds change, so that a block has an open session exactly while it has a hold. Works on a draft
 * of the state.
 *
 * @param {string|null} cause - The source if this opens a session, the end reason if it closes one.
 */
export const setHolds = (state, block, holds, cause, at, zone) => {
	block.holds = holds
	if (isHeld(holds) && block.session === null) {
		open(state, block, cause, at, zone)
	} else if (!isHeld(holds) && block.session !== null) {
		close(state, block, cause, at, zone)
	}
}
