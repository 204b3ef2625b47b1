import { StyleSheet } from 'react-native'

import { SPACE } from '../theme/metrics'

import Button from './basics/Button'
import Card from './basics/Card'
import Message from './Message'

/** @param {object} [props.action] The props of the button that fills the list. */
const EmptyState = ({ action, ...message }) => (
	<Card gap="lg" style={styles.card}>
		<Message {...message} />
		{action && <Button compact style={styles.action} {...action} />}
	</Card>
)

const styles = StyleSheet.create({
	card: { paddingHorizontal: SPACE.xl, paddingVertical: SPACE.xxl },
	action: { alignSelf: 'center', minWidth: 140 },
})

export default EmptyState
