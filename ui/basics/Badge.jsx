import { StyleSheet, View } from 'react-native'

import { CORNER, SPACE } from '../../theme/metrics'
import { useTheme } from '../../theme/useTheme'

import Icon from './Icon'
import Text from './Text'

const Badge = ({ label, tone = 'soft', icon }) => {
	const { tint } = useTheme()
	return (
		<View style={[styles.badge, { backgroundColor: tint(tone, 'badge') }]}>
			{icon && <Icon name={icon} size={10} grows tone={tone} />}
			<Text variant="small" tone={tone}>
				{label}
			</Text>
		</View>
	)
}

const styles = StyleSheet.create({
	badge: {
		...CORNER.round,
		flexDirection: 'row',
		alignItems: 'center',
		gap: 6,
		paddingHorizontal: 10,
		paddingVertical: SPACE.xs,
	},
})

export default Badge
