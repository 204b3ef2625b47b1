import { StyleSheet, View } from 'react-native'

import { CORNER } from '../../theme/metrics'
import { useTheme } from '../../theme/useTheme'

/** @param {number} props.value From 0 to 1. */
const ProgressBar = ({ label, value, style }) => {
	const { colors } = useTheme()
	const percent = Math.round(Math.min(1, Math.max(0, value)) * 100)
	return (
		<View
			accessible
			role="progressbar"
			aria-label={label}
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={percent}
			style={[styles.track, { backgroundColor: colors.well }, style]}
		>
			<View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.fill.accent }]} />
		</View>
	)
}

const styles = StyleSheet.create({
	track: { ...CORNER.round, alignSelf: 'stretch', overflow: 'hidden' },
	bar: { ...CORNER.round, height: 8 },
})

export default ProgressBar
