import { Pressable, StyleSheet } from 'react-native'

import { useLargeText } from '../../hooks/useLargeText'
import { useSingleTap } from '../../hooks/useSingleTap'
import { SPACE, TARGET } from '../../theme/metrics'

import Icon from './Icon'
import Text from './Text'

/** A quiet action. It is a button to a screen reader, since it never leaves the app for a web page. */
const TextLink = ({ title, icon, tone = 'accent', center, onPress, style, ...rest }) => {
	const hasRoom = !useLargeText()
	return (
		<Pressable
			role="button"
			aria-label={title}
			onPress={useSingleTap(onPress)}
			style={({ pressed }) => [styles.link, center && styles.center, pressed && styles.pressed, style]}
			{...rest}
		>
			{icon && hasRoom && <Icon name={icon} size={13} grows tone={tone} />}
			<Text variant="detail" tone={tone} center={center}>
				{title}
			</Text>
		</Pressable>
	)
}

const styles = StyleSheet.create({
	link: {
		minWidth: TARGET,
		minHeight: TARGET,
		maxWidth: '100%',
		alignSelf: 'flex-start',
		flexDirection: 'row',
		alignItems: 'center',
		gap: SPACE.sm,
		paddingVertical: SPACE.sm,
	},
	center: { alignSelf: 'center' },
	pressed: { opacity: 0.6 },
})

export default TextLink
