import { StyleSheet } from 'react-native'

import ProgressBar from './basics/ProgressBar'
import Stack from './basics/Stack'
import TextLink from './basics/TextLink'

/** A long job's bar, with Cancel beside it. */
const ProgressLine = ({ label, value, onCancel }) => (
	<Stack row gap="lg">
		<ProgressBar label={label} value={value} style={styles.bar} />
		<TextLink title="Cancel" onPress={onCancel} />
	</Stack>
)

const styles = StyleSheet.create({ bar: { flex: 1, alignSelf: 'center' } })

export default ProgressLine
