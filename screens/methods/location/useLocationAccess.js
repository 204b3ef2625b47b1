import { useCallback, useEffect } from 'react'
import { useSelector } from 'react-redux'

import { useAction } from '../../../hooks/useAction'
import { requestLocation } from '../../../store/access'

import { ACCESS_GAPS } from './accessGaps'

/** Asks for location access if iOS has not yet. `gap` is what is still missing, and follows changes in Settings. */
export const useLocationAccess = () => {
	const status = useSelector((state) => state.phone.location)
	const { run, error } = useAction()
	const ask = useCallback(() => run(requestLocation()), [run])

	useEffect(() => {
		if (status === 'notAsked') ask()
	}, [status, ask])

	return { gap: ACCESS_GAPS[status], ask, error }
}
