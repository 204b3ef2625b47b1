import { useEffect, useReducer } from 'react'
import { useSelector } from 'react-redux'

import { now, setTimer } from '../../device/clock'
import { lengthText } from '../../helpers/timeText'
import { useInView } from '../../hooks/useInView'
import { isBlocking, secondsBlocked } from '../../rules/blocks/state'
import { MINUTE } from '../../rules/time/units'
import { selectNow, selectZone } from '../../store/selectors'

/** A block's time so far, as text. It renders its caller again each minute, so call it from a leaf. */
export const useTimeBlocked = (block) => {
	const running = useInView() && isBlocking(block)
	const zone = useSelector(selectZone)
	// The store catches up when the clock is changed, and at midnight.
	const caughtUpAt = useSelector(selectNow)
	const [ticks, tick] = useReducer((count) => count + 1, 0)
	const seconds = secondsBlocked(block, now(), zone)

	useEffect(
		() => (running ? setTimer(MINUTE - (seconds % MINUTE), tick) : undefined),
		[running, seconds, ticks, caughtUpAt],
	)

	return lengthText(seconds)
}
