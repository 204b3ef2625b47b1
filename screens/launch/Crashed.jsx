import { useNavigation, useRoute } from '@react-navigation/native'
import { useSelector } from 'react-redux'

import { Route } from '../../routes'
import { selectLockedBlocks } from '../../store/selectors'
import Button from '../../ui/basics/Button'
import Card from '../../ui/basics/Card'
import Text from '../../ui/basics/Text'
import Notice from '../../ui/Notice'
import Page from '../../ui/Page'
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
				<Card key={id}>
					<Text variant="label">{name}</Text>
					<Button
						compact
						variant="tinted"
						title={title}
						accessibilityHint={name}
						onPress={() => navigation.navigate(target, { blockId: id })}
					/>
				</Card>
			))}
		</Page>
	)
}

export default Crashed
