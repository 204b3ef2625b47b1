import { useCallback } from 'react'
import { useSelector } from 'react-redux'

import { useAction } from '../../hooks/useAction'
import { requestLocation } from '../../store/access'
import { selectLocationAccess } from '../../store/selectors'
import { OPEN_SETTINGS } from '../../ui/settingsAction'

import { ACCESS_GAPS } from './accessGaps'

/** `gap` is the access that is still missing, and `remedy` the button for it. Settings has no entry until iOS has asked. */
export const useLocationAccess = () => {
	const status = useSelector(selectLocationAccess)
	const { run, error } = useAction()
	const ask = useCallback(() => run(requestLocation()), [run])
	const canAsk = status === 'notAsked'
	const remedy = canAsk ? { title: 'Allow location', icon: 'location-arrow', onPress: ask } : OPEN_SETTINGS
	return { gap: ACCESS_GAPS[status], canAsk, ask, remedy, error }
}
