import { useSelector } from 'react-redux'

import { appsText } from '../../helpers/countText'
import { selectHasAccess } from '../../store/selectors'
import Field from '../../ui/basics/Field'
import ErrorStrip from '../../ui/ErrorStrip'
import Row from '../../ui/Row'
import RowGroup from '../../ui/RowGroup'
import { OPEN_SETTINGS } from '../../ui/settingsAction'
import Strip from '../../ui/Strip'

const HINT = 'Leave Physical Blocker itself unticked, or it could be blocked too.'
const TURN_ON = 'In Settings, turn on Screen Time for Physical Blocker, then choose your apps.'

/**
 * @param {boolean} props.voided The block's apps were lost with Screen Time access.
 * @param {boolean} props.locked Apps can be added, but not removed.
 */
const AppsField = ({ form, voided, locked, error, onChoose }) => {
	const hasAccess = useSelector(selectHasAccess)
	const isAboutAccess = error?.code === 'noAccess'
	return (
		<Field
			label="What to block"
			hint={locked && !voided ? `Removing an app is locked. ${HINT}` : HINT}
			error={isAboutAccess ? undefined : error?.message}
		>
			{voided && !form.appSelection && (
				<Strip
					tone="warning"
					message="iOS forgot these apps when Screen Time access was turned off. Pick them again."
				/>
			)}
			<RowGroup>
				<Row
					icon="table-cells-large"
					title="Choose apps"
					caption={(form.appSelection && appsText(form.appCounts)) || 'None yet'}
					onPress={onChoose}
				/>
			</RowGroup>
			{isAboutAccess && !hasAccess && (
				<ErrorStrip error={{ message: `${error.message} ${TURN_ON}` }} action={OPEN_SETTINGS} />
			)}
		</Field>
	)
}

export default AppsField
