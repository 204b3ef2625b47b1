import { useSelector } from 'react-redux'

import { now } from '../../device/clock'
import { lengthText } from '../../helpers/timeText'
import { useTick } from '../../hooks/useTick'
import { isBlocking, secondsBlocked } from '../../rules/blocks/state'
import { MINUTE } from '../../rules/time/units'
import { selectZone } from '../../store/selectors'

/** A block's time so far, as text. It renders its caller again each minute, so call it from a leaf. */
export const useTimeBlocked = (block) => {
	const seconds = secondsBlocked(block, now(), useSelector(selectZone))
	useTick(isBlocking(block) ? MINUTE - (seconds % MINUTE) : null)
	return lengthText(seconds)
}
