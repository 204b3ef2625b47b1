import { useId } from 'react'

import { coveredTap, isSecondTap, noteTap } from '../helpers/lastTap'

/**
 * Wraps a control's `onPress` so that a double tap acts once. A button has its spot covered for a moment, which keeps
 * the second tap from whatever appears there. Check boxes, radios and switches may be tapped as fast as anyone likes.
 */
export const useSingleTap = (onPress, role = 'button') => {
	const control = useId()
	return (event) => {
		// On iOS a second tap can land before the cover is drawn.
		if (coveredTap()?.control === control && isSecondTap(event)) return undefined
		noteTap(event, { control, covered: role === 'button' })
		return onPress?.(event)
	}
}
