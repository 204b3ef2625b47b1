import { useEffect, useRef } from 'react'
import { useSelector } from 'react-redux'

import { useAction } from '../../hooks/useAction'
import { isLocked } from '../../rules/blocks/state'
import { selectBlock, selectIsLetThrough } from '../../store/selectors'

import { useKeyOffer } from './useKeyOffer'

/** A block that needs its key for changes still refuses after its session, but "is blocking" has become untrue. */
const selectIsOver = (state, refusal) =>
	selectIsLetThrough(state, refusal) || (refusal.code === 'blocking' && !isLocked(selectBlock(state, refusal.blockId)))

/**
 * `useAction` for a change that a block may refuse. `offer` is then the refusal's "Use key" button, for `ErrorStrip`'s
 * `action`. Once the key has been used, the same work runs again, so put all that should follow the change inside it.
 * A refusal goes when its cause does, and any error when the screen is left. Call `cancel` if the user backs out.
 */
export const useChange = () => {
	const { run, busy, error, clearError } = useAction()
	const work = useRef(null)
	const refusal = error?.blockId ? error : null
	const { offer, forgetKey } = useKeyOffer(refusal, { letThrough: () => run(work.current), left: clearError })

	const isOver = useSelector((state) => refusal !== null && selectIsOver(state, refusal))
	useEffect(() => {
		if (isOver) clearError()
	}, [isOver, clearError])

	return {
		run: (thunk) => {
			work.current = thunk
			return run(thunk)
		},
		busy,
		error,
		clearError,
		offer,
		cancel: () => {
			clearError()
			forgetKey()
		},
	}
}
