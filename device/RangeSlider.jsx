import Slider from '@react-native-community/slider'
import { StyleSheet, View } from 'react-native'

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]

/** VoiceOver meets the wrapper, because the native slider speaks a percentage and moves a tenth of its range. */
const RangeSlider = ({ label, value, valueText, min, max, step, onChange, color, trackColor }) => {
	const adjust = ({ nativeEvent }) => {
		const next = nativeEvent.actionName === 'increment' ? value + step : value - step
		onChange(Math.min(max, Math.max(min, next)))
	}

	return (
		<View
			accessible
			accessibilityRole="adjustable"
			accessibilityLabel={label}
			accessibilityValue={{ text: valueText }}
			accessibilityActions={ACTIONS}
			onAccessibilityAction={adjust}
		>
			<Slider
				tapToSeek
				value={value}
				minimumValue={min}
				maximumValue={max}
				step={step}
				onValueChange={onChange}
				minimumTrackTintColor={color}
				maximumTrackTintColor={trackColor}
				style={styles.slider}
			/>
		</View>
	)
}

const styles = StyleSheet.create({
	slider: { height: 44 },
})

export default RangeSlider
