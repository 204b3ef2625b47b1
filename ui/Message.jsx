import { StyleSheet } from 'react-native'

import { SPACE } from '../theme/metrics'

import IconCircle from './basics/IconCircle'
import Stack from './basics/Stack'
import Text from './basics/Text'

/** A centred icon, heading and explanation: the top of a dialog, a notice, an empty state or a result. */
const Message = ({ icon, tone = 'accent', iconSize = 56, title, message }) => (
	<Stack center gap="sm">
		{icon && <IconCircle name={icon} tone={tone} size={iconSize} style={styles.icon} />}
		<Text variant="heading" center>
			{title}
		</Text>
		{message ? (
			<Text tone="soft" center style={styles.message}>
				{message}
			</Text>
		) : null}
	</Stack>
)

const styles = StyleSheet.create({ icon: { marginBottom: SPACE.sm }, message: { width: 420 } })

export default Message
