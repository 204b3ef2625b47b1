import { useSelector } from 'react-redux'

import { hasApps } from '../../rules/blocks/state'
import { selectTrouble } from '../../store/selectors'
import LineIcon from '../../ui/basics/LineIcon'
import Stack from '../../ui/basics/Stack'
import Text from '../../ui/basics/Text'
import ErrorStrip from '../../ui/ErrorStrip'
import Strip from '../../ui/Strip'

import { whereaboutsText } from './placeText'
import { useLocationAccess } from './useLocationAccess'

/** A row's line about its place, of either kind. Nothing for a block without one. */
const PlaceStatus = ({ block }) => {
	const { gap, remedy, error } = useLocationAccess()
	const isRefused = useSelector((state) => Boolean(selectTrouble(state, 'regions')))
	if (!block.place) return null

	const subject = block.place.name || 'The place'
	if (hasApps(block) && gap) {
		return (
			<>
				<Strip tone="warning" message={`${subject} is not being watched: ${gap.why}.`} action={remedy} />
				<ErrorStrip error={error} />
			</>
		)
	}
	// iOS's report does not say which place it refused.
	if (hasApps(block) && isRefused) {
		return <Strip tone="warning" message={`${subject} may not be watched: iOS reported a problem.`} />
	}
	return (
		<Stack row gap="sm">
			<LineIcon name="location-dot" tone="soft" />
			<Text variant="caption">{whereaboutsText(block)}</Text>
		</Stack>
	)
}

export default PlaceStatus
