import { useNavigation } from '@react-navigation/native'
import { useSelector } from 'react-redux'

import { usePresent } from '../../hooks/usePresent'
import { Route } from '../../routes'
import { selectLive } from '../../store/selectors'
import Button from '../../ui/basics/Button'
import Notice from '../../ui/Notice'
import Page from '../../ui/Page'
import Strip from '../../ui/Strip'
import { ownEndText } from '../emergency/emergencyText'

/** A lost key with no spare and no emergency unblock. It is a real lock-out, so this page alone points to Help. */
const NoWayLeft = ({ block, copy, refreshDate }) => {
	const navigation = useNavigation()
	const live = useSelector(selectLive)
	const moment = usePresent()
	return (
		<Page
			title="Lost your key?"
			subtitle={`“${block.name}” has no spare.`}
			footer={<Button title="Open Help" variant="outline" onPress={() => navigation.navigate(Route.HELP)} />}
		>
			{copy && <Strip message={copy} />}
			<Notice
				icon="life-ring"
				title={`No emergency unblocks until ${refreshDate}.`}
				message={`${ownEndText(live, block, moment)} If you cannot wait, Help has a last resort.`}
			/>
		</Page>
	)
}

export default NoWayLeft
