import { hasApps, isPlaceReleased, isStay, withBlock } from '../blocks/state'
import { NO_HOLDS } from '../enforcer/holds'

/** The holds for a place that nothing is known of yet: on the side that does not block, until a position comes. */
export const unknownSide = (block) => ({
	place: false,
	side: isStay(block) ? 'far' : 'inside',
	checking: block.place !== null,
})

/** A block's holds when nothing at all holds it. A pause stays, and so does whatever a key or an emergency has released. */
export const restingHolds = (block) => {
	const { pauseEnd, released, side } = block.holds
	return { ...NO_HOLDS, ...unknownSide(block), ...(isPlaceReleased(block) && { side }), pauseEnd, released }
}

export const canLocate = (location) => location === 'always' || location === 'whenInUse'

/** Without location access the last known side goes out of date, so it waits to be checked again. */
export const awaitingPosition = (state, { location }) =>
	state.blocks
		.filter((block) => !canLocate(location) && block.place && hasApps(block) && !block.holds.checking)
		.reduce((next, { id, holds }) => withBlock(next, id, { holds: { ...holds, checking: true } }), state)
