import { useNavigation, useRoute } from '@react-navigation/native'
import { useSelector } from 'react-redux'

import { Route } from '../../routes'
import { selectLockedBlocks } from '../../store/selectors'
import Button from '../../ui/basics/Button'
import Notice from '../../ui/Notice'
import Page from '../../ui/Page'
import Row from '../../ui/Row'
import RowGroup from '../../ui/RowGroup'
import Strip from '../../ui/Strip'

/** Replaces a screen that threw. A fault must not lock anyone out, so every blocking block can be ended from here. */
const Crashed = ({ error, retry }) => {
	const navigation = useNavigation()
	const route = useRoute()
	const blocking = useSelector(selectLockedBlocks)
	const [title, target] =
		route.name === Route.UNLOCK ? ['Emergency unblock', Route.EMERGENCY] : ['Unlock', Route.UNLOCK]

	return (
		<Page kind="alone" centered>
			<Notice
				tone="danger"
				title="This screen stopped working"
				message="Your blocks and history are safe."
				action={{ title: 'Retry', onPress: retry }}
			>
				<Strip tone="soft" icon="bug" message={error.message} />
			</Notice>
			{blocking.map(({ id, name }) => (
				<RowGroup key={id}>
					<Row
						title={name}
						trailing={
							<Button
								compact
								variant="tinted"
								title={title}
								accessibilityHint={name}
								onPress={() => navigation.navigate(target, { blockId: id })}
							/>
						}
					/>
				</RowGroup>
			))}
		</Page>
	)
}

export default Crashed
