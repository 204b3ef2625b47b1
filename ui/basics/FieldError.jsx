import { StyleSheet } from 'react-native'

import { useAnnouncement } from '../announce'

import Icon from './Icon'
import Stack from './Stack'
import Text from './Text'

/** What is wrong with the field above it, or nothing without a message. */
const FieldError = ({ message }) => {
	useAnnouncement(message)
	if (!message) return null
	return (
		<Stack row gap="sm" style={styles.row}>
			<Icon name="circle-exclamation" size={14} tone="danger" style={styles.icon} />
			<Text role="alert" variant="detail" tone="danger">
				{message}
			</Text>
		</Stack>
	)
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' }, icon: { marginTop: 3 } })

export default FieldError
