import { useEffect, useEffectEvent, useRef } from 'react'

import { isSameSpot } from '../../rules/places/trail'

/**
 * Fetching the key for a refused change takes longer than a position stays fresh. If the change then fails for that,
 * this sends it once more with the next position, provided that the user stands where they did and has changed nothing.
 *
 * @param {?object} input What Save would send now, or null while it cannot.
 * @returns {Function} Sends the input.
 */
export const useSaveAgain = (input, error, onSave) => {
	const sent = useRef(null)
	const isStale = error?.code === 'poorFix'
	const fix = input?.fix

	const retry = useEffectEvent(() => {
		const before = sent.current
		if (!before?.fix || before.fix === fix) return
		sent.current = null
		if (isSameSpot(before.fix, fix) && before.radius === input.radius && before.name === input.name) onSave(input)
	})
	useEffect(() => {
		if (isStale && fix) retry()
	}, [isStale, fix])

	return () => {
		sent.current = input
		onSave(input)
	}
}
