import { useSelector } from 'react-redux'

import { refusalOf } from '../../rules/blocks/guard'
import { selectIsLetThrough } from '../../store/selectors'

import { useKeyOffer } from './useKeyOffer'

/**
 * A refusal that is known before anything is tried: `{ message, offer }` for as long as the block stands in the way,
 * and otherwise null. The arguments are `refusalOf`'s, and a block that does not exist refuses nothing.
 */
export const useGate = (block, action, purpose) => {
	const isOpen = useSelector((state) => !block || selectIsLetThrough(state, { blockId: block.id, purpose }))
	const refusal = isOpen ? null : refusalOf(block, action, purpose)
	const { offer } = useKeyOffer(refusal)
	return refusal && { message: refusal.message, offer }
}
