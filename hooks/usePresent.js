import { useMemo } from 'react'
import { useSelector } from 'react-redux'

import { now } from '../device/clock'
import { MINUTE } from '../rules/time/units'
import { selectMoment } from '../store/selectors'

import { useTick } from './useTick'

/** `selectMoment`, brought up to date on each minute while in view. The store wakes far less often than that. */
export const usePresent = () => {
	const moment = useSelector(selectMoment)
	const at = now()
	useTick(MINUTE - (at % MINUTE))
	const minute = Math.floor(at / MINUTE)
	return useMemo(() => ({ ...moment, now: Math.max(moment.now, minute * MINUTE) }), [moment, minute])
}
