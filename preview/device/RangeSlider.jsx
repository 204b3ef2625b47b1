import { View } from 'react-native'

const RangeSlider = ({ label, value, valueText, min, max, onChange }) => (
	<View
		accessible
		role="slider"
		aria-label={label}
		accessibilityValue={{ min, max, now: value, text: valueText }}
		onValueChange={onChange}
		style={{ height: 44 }}
	/>
)

export default RangeSlider
