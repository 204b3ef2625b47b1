import { useEffect, useMemo, useReducer } from 'react'
import { useSelector } from 'react-redux'

import { now, setTimer } from '../device/clock'
import { MINUTE } from '../rules/time/units'
import { selectMoment } from '../store/selectors'

import { useInView } from './useInView'

/** `selectMoment`, brought up to date on each minute while in view. The store wakes far less often than that. */
export const usePresent = () => {
	const inView = useInView()
	const moment = useSelector(selectMoment)
	const [ticks, tick] = useReducer((count) => count + 1, 0)
	useEffect(() => (inView ? setTimer(MINUTE - (now() % MINUTE), tick) : undefined), [inView, moment, ticks])
	const minute = Math.floor(now() / MINUTE)
	return useMemo(() => ({ ...moment, now: Math.max(moment.now, minute * MINUTE) }), [moment, minute])
}
