import { useEffect, useReducer } from 'react'
import { useSelector } from 'react-redux'

import { setTimer } from '../device/clock'
import { selectNow } from '../store/selectors'

import { useInView } from './useInView'

/**
 * For a caller that reads the clock: renders it again in `wait` seconds while it is in view, or not if that is null.
 * It also renders when the store catches up, as that does at midnight and when the clock is changed.
 */
export const useTick = (wait) => {
	const inView = useInView()
	const caughtUpAt = useSelector(selectNow)
	const [ticks, tick] = useReducer((count) => count + 1, 0)
	useEffect(() => (inView && wait !== null ? setTimer(wait, tick) : undefined), [inView, wait, ticks, caughtUpAt])
}
