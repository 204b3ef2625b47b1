import { StyleSheet } from 'react-native'
import Animated, { useReducedMotion } from 'react-native-reanimated'

import { CORNER } from '../../theme/metrics'
import { useTheme } from '../../theme/useTheme'

const TRAVEL = 20

/** The picture of a switch. The row round it is the control: a native switch is too small a target, and would nest. */
const Toggle = ({ on, dimmed }) => {
	const { colors } = useTheme()
	const transitionDuration = useReducedMotion() ? 0 : 180
	return (
		<Animated.View
			style={[styles.track, { transitionDuration, backgroundColor: colors.fill[on && !dimmed ? 'accent' : 'soft'] }]}
		>
			<Animated.View
				style={[
					styles.thumb,
					{ transitionDuration, backgroundColor: colors.onFill, transform: [{ translateX: on ? TRAVEL : 0 }] },
				]}
			/>
		</Animated.View>
	)
}

const styles = StyleSheet.create({
	track: { ...CORNER.round, width: 31 + TRAVEL, padding: 3 },
	thumb: { ...CORNER.round, width: 25, height: 25 },
})

export default Toggle
