import { Pressable, StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated'

import { TARGET } from '../../theme/metrics'

const SQUEEZE = { mass: 0.6, damping: 14, stiffness: 220 }

/**
 * Anything that can be tapped. Only the surface shrinks, so the target stays under the finger.
 *
 * @param {object} [props.style] Places the target in its parent.
 * @param {object} [props.surfaceStyle] The look and inner layout.
 */
const Press = ({ role = 'button', scaleTo = 0.95, style, surfaceStyle, children, ...rest }) => {
	const scale = useSharedValue(1)
	const squeezed = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }))
	return (
		<Pressable
			role={role}
			onPressIn={() => scale.set(withSpring(scaleTo, SQUEEZE))}
			onPressOut={() => scale.set(withSpring(1, SQUEEZE))}
			style={[styles.target, style]}
			{...rest}
		>
			<Animated.View style={[styles.surface, surfaceStyle, squeezed]}>{children}</Animated.View>
		</Pressable>
	)
}

const styles = StyleSheet.create({
	target: { minWidth: TARGET, minHeight: TARGET, maxWidth: '100%' },
	surface: { flexGrow: 1, justifyContent: 'center' },
})

export default Press
