import { StyleSheet, View } from 'react-native'
import Animated from 'react-native-reanimated'

import { CORNER } from '../theme/metrics'
import { useTheme } from '../theme/useTheme'

import IconCircle from './basics/IconCircle'
import { useLoopsAllowed } from './useLoopsAllowed'

const CORE = 0.42
const CYCLE_MS = 2400
const RESTING = [
	{ opacity: 0.5, transform: [{ scale: 0.58 }] },
	{ opacity: 0.3, transform: [{ scale: 0.76 }] },
	{ opacity: 0.15, transform: [{ scale: 0.94 }] },
]
const SPREADING = RESTING.map((_, index) => ({
	opacity: 0,
	animationName: {
		from: { opacity: 0.7, transform: [{ scale: CORE }] },
		to: { opacity: 0, transform: [{ scale: 1 }] },
	},
	animationDuration: CYCLE_MS,
	animationDelay: (-index * CYCLE_MS) / RESTING.length,
	animationIterationCount: 'infinite',
	animationTimingFunction: 'linear',
}))

/** An icon with rings that spread while the phone waits for something, and rest when it is not `active`. */
const PulseRings = ({ icon, tone = 'accent', active = true, size = 220 }) => {
	const { colors, tint } = useTheme()
	const rings = useLoopsAllowed() && active ? SPREADING : RESTING
	const look = { borderColor: colors.text[tone], backgroundColor: tint(tone, 'badge') }
	return (
		<View aria-hidden style={[styles.frame, { width: size, height: size }]}>
			{rings.map((ring, index) => (
				<Animated.View key={index} style={[StyleSheet.absoluteFill, styles.ring, look, ring]} />
			))}
			<IconCircle name={icon} tone={tone} size={size * CORE} filled={tone === 'accent' || tone === 'danger'} />
		</View>
	)
}

const styles = StyleSheet.create({
	frame: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
	ring: { ...CORNER.round, borderWidth: 1.5 },
})

export default PulseRings
