import { Refusal } from '../Refusal'
import { dayOf, MINUTE } from '../time/units'
import { offsetAt } from '../time/zone'

/** How long a row says how its session ended. */
export const AFTERGLOW = 5 * MINUTE

export const isBlocking = (block) => block.session !== null

/** Losing Screen Time access voids a block's apps, and it does nothing until they are chosen again. */
export const hasApps = (block) => block.appSelection !== null

export const placeOf = (block) =>
	block.radiusM === null ? null : { lat: block.placeLat, lng: block.placeLng, radius: block.radiusM }

export const findBlock = (state, blockId) => state.blocks.find((block) => block.id === blockId)

export const requireBlock = (state, blockId) => {
	const block = findBlock(state, blockId)
	if (!block) {
		throw new Refusal('noBlock', 'This block no longer exists.')
	}
	return block
}

/** IDLE, BLOCKING, UNLOCKED or EMERGENCY. It is derived, so it cannot disagree with the session. */
export const stateOf = (block, now) => {
	if (isBlocking(block)) {
		return 'BLOCKING'
	}
	const { lastEnd, holds } = block
	if (!lastEnd?.reason) {
		return 'IDLE'
	}
	const isRecent = now >= lastEnd.at && now < lastEnd.at + AFTERGLOW
	const isSpent = holds.spentAt !== null || holds.side !== 'inside'
	if (!isRecent && !isSpent) {
		return 'IDLE'
	}
	return lastEnd.reason === 'EMERGENCY' ? 'EMERGENCY' : 'UNLOCKED'
}

/** The open session's length; with none open, today's total. */
export const secondsBlocked = (block, now, zone) => {
	if (isBlocking(block)) {
		return Math.max(0, now - block.session.startedAt)
	}
	return block.today?.day === dayOf(now, offsetAt(zone, now)) ? block.today.seconds : 0
}

/** When the block will end by itself: only if a schedule's window is all that holds it. */
export const scheduledEnd = ({ holds }) => (holds.manual || holds.away ? null : holds.windowEnd)

/** Whether the user has yet to be clearly outside the place, without which a return ends no manual or window hold. */
export const needsTrip = ({ holds }) => holds.side !== 'far'

/** Whether being inside the place would leave the block on. */
export const waitsForTrip = (block) => needsTrip(block) && (block.holds.manual || block.holds.windowEnd !== null)
