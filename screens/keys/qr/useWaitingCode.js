import { useEffect, useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { putOffSetup } from '../../../store/codes'
import { selectSetup } from '../../../store/selectors'

/**
 * What becomes of a block's waiting code when key set-up is over.
 *
 * - `isSkipped`: it was made on this visit and never sent anywhere, and another kind of key was chosen. It can go.
 * - `waits`: another kind of key was chosen, but the code may have been printed. `keep` says so.
 */
export const useWaitingCode = (blockId, kind) => {
	const dispatch = useDispatch()
	const exists = useSelector((state) => Boolean(selectSetup(state, blockId)))
	const [mayBePrinted, setMayBePrinted] = useState(exists)
	const [opensCode, setOpensCode] = useState(false)
	if (kind === 'QR' && !opensCode) setOpensCode(true)

	useEffect(() => {
		if (opensCode) return () => dispatch(putOffSetup(blockId))
	}, [opensCode, dispatch, blockId])

	const isPassedOver = exists && kind !== 'QR'
	return {
		isSkipped: isPassedOver && !mayBePrinted,
		waits: isPassedOver && mayBePrinted,
		keep: () => setMayBePrinted(true),
	}
}
