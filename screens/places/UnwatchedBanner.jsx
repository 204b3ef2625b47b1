import { useSelector } from 'react-redux'

import { useInView } from '../../hooks/useInView'
import { hasApps } from '../../rules/blocks/state'
import { selectBlocks } from '../../store/selectors'
import Banner from '../../ui/Banner'
import ErrorStrip from '../../ui/ErrorStrip'

import { useLocationAccess } from './useLocationAccess'

/** For the top of Home, since the row that says so may be far down. */
const UnwatchedBanner = () => {
	const blocks = useSelector(selectBlocks).filter((block) => block.place && hasApps(block))
	const { gap, remedy, error } = useLocationAccess()
	// A page that covers Home has its own notice, and this one would be read out over it.
	if (!useInView() || !gap || blocks.length === 0) return null
	const whose = blocks.length === 1 ? `“${blocks[0].name}”` : `${blocks.length} blocks`
	return (
		<>
			<Banner
				testID="unwatched-places"
				icon="location-crosshairs"
				title={`${whose} cannot notice you come and go`}
				message={`${gap.title}. ${gap.advice}`}
				action={remedy}
			/>
			<ErrorStrip error={error} />
		</>
	)
}

export default UnwatchedBanner
