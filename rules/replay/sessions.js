import { findBlock, methodOf, termsOf, withBlock } from '../blocks/state'
import { advance } from '../enforcer/advance'
import { isOn } from '../enforcer/holds'
import { DAY, dayOf } from '../time/units'
import { instantOf, offsetAt } from '../time/zone'
import { oddSpanAfter } from './oddSpans'

/** The letter keeps spreadsheets from reading an id as a number or a date. */
export const sessionId = (startedAt, serial) => `s${startedAt.toString(36)}-${serial}`

/** Serials rise as sessions are made, whatever the clock says. */
export const serialOf = ({ id }) => Number(id.slice(id.indexOf('-') + 1))

/** A session has its own copy of these, so that history outlives the block. */
export const identityOf = (block) => ({ blockId: block.id, blockName: block.name, method: methodOf(block) })

export const startingAt = (session, at, zone) => ({ ...session, startedAt: at, startOffset: offsetAt(zone, at) })

const sourceOf = (holds) => {
	if (holds.place && !holds.manual) {
		return 'LOCATION'
	}
	return !holds.manual && (holds.untilKey || holds.windowEnd !== null) ? 'SCHEDULE' : 'MANUAL'
}

export const openSession = (state, blockId, { now, zone }) => {
	const block = findBlock(state, blockId)
	const serial = state.serial + 1
	const unstarted = { id: sessionId(now, serial), ...identityOf(block), source: sourceOf(block.holds) }
	const session = { ...startingAt(unstarted, now, zone), endedAt: null, endReason: null, endOffset: null }
	return withBlock({ ...state, serial }, blockId, { session })
}

export const closeSession = (state, blockId, endReason, { now, zone }) => {
	const block = findBlock(state, blockId)
	const { carriedAfter = Infinity, ...session } = block.session
	const hasRunOut = endReason === 'SCHEDULE_END'
	// Time that only a wrong clock blocked, and that ran out by itself, is no part of history.
	const endedAt = Math.max(session.startedAt, hasRunOut ? Math.min(now, carriedAfter) : now)
	const endOffset = offsetAt(zone, endedAt)
	const ended = { session: null, lastEnd: { at: now, reason: endReason, seconds: endedAt - session.startedAt } }
	if (hasRunOut && carriedAfter <= session.startedAt) {
		return withBlock(state, blockId, ended)
	}
	const closed = { ...session, endedAt, endReason, endOffset }
	const day = dayOf(endedAt, endOffset)
	const earlier = block.today?.day === day ? block.today.seconds : 0
	const today = { day, seconds: earlier + endedAt - Math.max(session.startedAt, day * DAY - endOffset) }
	return {
		...withBlock(state, blockId, { ...ended, today, oddSpan: oddSpanAfter(state, block, closed, zone) }),
		unsaved: [...state.unsaved, closed],
		trip: state.trip && { ...state.trip, sessions: state.trip.sessions.filter(({ id }) => id !== session.id) },
	}
}

/** The only way that holds change, so that a block has an open session exactly while it is on. */
export const setHolds = (state, blockId, holds, endReason, moment) => {
	const changed = withBlock(state, blockId, { holds })
	const isOpen = findBlock(state, blockId).session !== null
	if (isOn(holds) === isOpen) {
		return changed
	}
	return isOpen ? closeSession(changed, blockId, endReason, moment) : openSession(changed, blockId, moment)
}

const END_REASONS = { ended: 'SCHEDULE_END', returned: 'RETURNED', departed: 'LEFT' }

export const isWindowAlone = (holds) => !holds.manual && !holds.untilKey && !holds.place

export const isCarried = ({ session }) => session?.carriedAfter !== undefined

const withCarriedAfter = (state, blockId, carriedAfter) =>
	withBlock(state, blockId, { session: { ...findBlock(state, blockId).session, carriedAfter } })

/** A window of the present clock gets a session of its own. Only what is then left of the later clock's is carried. */
const joinCarried = (before, blockId, holds, moment) => {
	const isOver = findBlock(before, blockId).session.carriedAfter <= moment.now
	const cleared = isOver ? closeSession(before, blockId, 'SCHEDULE_END', moment) : before
	const state = setHolds(cleared, blockId, holds, null, moment)
	const ownEnd = instantOf(moment.zone, holds.running.at(-1)[1])
	return withCarriedAfter(state, blockId, ownEnd < holds.windowEnd ? ownEnd : undefined)
}

/** Takes one block to `now` in one stride, opening and closing its sessions. See `advance` for the moment. */
export const advanceBlock = (from, block, moment) => {
	let state = from
	advance(block.holds, termsOf(state, block), moment, (event, before, holds) => {
		const at = { now: event === 'ended' ? before.windowEnd : moment.now, zone: moment.zone }
		const isJoined = event === 'began' && holds.running !== before.running && isCarried(findBlock(state, block.id))
		state = isJoined
			? joinCarried(state, block.id, holds, at)
			: setHolds(state, block.id, holds, END_REASONS[event], at)
		if (isCarried(findBlock(state, block.id)) && !isWindowAlone(holds)) {
			state = withCarriedAfter(state, block.id, undefined)
		}
	})
	return state
}
