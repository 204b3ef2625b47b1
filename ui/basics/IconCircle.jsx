import { StyleSheet, View } from 'react-native'

import { CORNER } from '../../theme/metrics'
import { useTheme } from '../../theme/useTheme'

import Icon from './Icon'

const IconCircle = ({ name, tone = 'accent', size = 40, filled, style }) => {
	const { colors, tint } = useTheme()
	const backgroundColor = filled ? colors.fill[tone] : tint(tone, 'circle')
	return (
		<View style={[styles.circle, { width: size, height: size, backgroundColor }, style]}>
			<Icon name={name} size={Math.round(size * 0.42)} tone={filled ? 'onFill' : tone} />
		</View>
	)
}

const styles = StyleSheet.create({ circle: { ...CORNER.round, alignItems: 'center', justifyContent: 'center' } })

export default IconCircle
