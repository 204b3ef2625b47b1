import { useCallback, useEffect } from 'react'
import { useSelector } from 'react-redux'

import { useAction } from '../../hooks/useAction'
import { requestLocation } from '../../store/access'
import { selectLocationAccess } from '../../store/selectors'

import { ACCESS_GAPS } from './accessGaps'

/** Asks for location access if iOS has not yet. `gap` is what is still missing, and follows changes in Settings. */
export const useLocationAccess = () => {
	const status = useSelector(selectLocationAccess)
	const { run, error } = useAction()
	const ask = useCallback(() => run(requestLocation()), [run])

	useEffect(() => {
		if (status === 'notAsked') ask()
	}, [status, ask])

	return { gap: ACCESS_GAPS[status], ask, error }
}
