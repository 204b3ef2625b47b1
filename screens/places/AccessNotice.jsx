import { useEffect } from 'react'

import Banner from '../../ui/Banner'
import ErrorStrip from '../../ui/ErrorStrip'

import { useLocationAccess } from './useLocationAccess'

/** For the top of a page that needs a position. It asks for access if iOS has not yet, and says what is still missing. */
const AccessNotice = () => {
	const { gap, canAsk, ask, remedy, error } = useLocationAccess()
	useEffect(() => {
		if (canAsk) ask()
	}, [canAsk, ask])
	if (!gap) return null
	return (
		<>
			<Banner tone="warning" icon="location-crosshairs" title={gap.title} message={gap.advice} action={remedy} />
			<ErrorStrip error={error} />
		</>
	)
}

export default AccessNotice
