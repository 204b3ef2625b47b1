import { MOST_EXACT_BREAKS } from '../enforcer/activities'
import { Refusal } from '../Refusal'
import { noteAct } from '../replay/wrongClock'
import { DAY, MINUTE } from '../time/units'
import { localDay } from '../time/zone'
import { acceptKey, actOnHolds } from './blocking'
import { requireMayChange } from './guard'
import { isLocked, isOnBreak, requireBlock, withBlock } from './state'

export const BREAK_MINUTES = [5, 15, 30, 60]
const MOST_PAUSE_DAYS = 60

/** iOS has no room to wake at the second for many breaks, and a break must never run over. */
const withRoomForBreaks = (state) => {
	const onBreak = state.blocks.filter(isOnBreak)
	if (new Set(onBreak.map(({ holds }) => holds.breakEnd)).size <= MOST_EXACT_BREAKS) {
		return state
	}
	const toMinute = ({ holds }) => ({ holds: { ...holds, breakEnd: holds.breakEnd - (holds.breakEnd % MINUTE) } })
	return onBreak.reduce((next, block) => withBlock(next, block.id, toMinute(block)), state)
}

/** An unlock with a time: the session closes, and the holds stay for when it is up. */
export const startBreak = (before, { blockId, minutes, scan }, moment) => {
	const block = requireBlock(before, blockId)
	if (!BREAK_MINUTES.includes(minutes)) {
		throw new Refusal('breakLength', 'Choose one of the lengths for the break.')
	}
	const state = acceptKey(before, block, scan, moment)
	if (!isLocked(block)) {
		return state
	}
	const breakEnd = moment.now + minutes * MINUTE
	return withRoomForBreaks(noteAct(actOnHolds(state, block, { breakEnd }, 'KEY', moment), blockId, breakEnd))
}

/** Why no pause can last until `day`, or null. */
export const pauseDayRefusal = (day, { now, zone }) => {
	const daysAhead = day - localDay(zone, now)
	return Number.isInteger(day) && daysAhead >= 1 && daysAhead <= MOST_PAUSE_DAYS
		? null
		: new Refusal('pauseDate', `Choose a date from tomorrow to ${MOST_PAUSE_DAYS} days ahead.`, { field: 'until' })
}

/** Nothing starts the block by itself until `day` begins. */
export const startPause = (state, { blockId, day }, moment) => {
	const block = requireBlock(state, blockId)
	const refusal = pauseDayRefusal(day, moment)
	if (refusal) {
		throw refusal
	}
	requireMayChange(block, moment.proofs, 'pause it')
	return actOnHolds(state, block, { pauseEnd: day * DAY }, null, moment)
}

/** What Resume changes: it ends a break, or with none a pause. */
export const resumption = (block) => (isOnBreak(block) ? { breakEnd: null } : { pauseEnd: null })

export const resumeBlock = (state, blockId, moment) => {
	const block = requireBlock(state, blockId)
	// After a break has been resumed the block is on, and a second tap must not end its pause as well.
	return block.session ? state : actOnHolds(state, block, resumption(block), null, moment)
}
