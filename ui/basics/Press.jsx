import { Pressable, StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated'

import { useSingleTap } from '../../hooks/useSingleTap'
import { TARGET } from '../../theme/metrics'

const SQUEEZE = { mass: 0.6, damping: 14, stiffness: 220 }

/**
 * Anything that can be tapped. Only the surface shrinks, so the target stays under the finger.
 *
 * @param {object} [props.style] Places the target in its parent.
 * @param {object} [props.surfaceStyle] The look and inner layout.
 * @param {boolean} [props.overlay] Lays the control over its children instead of round them. Voice control expects a
 *   control's name to hold all the words inside it, so this is for children that say more than the name.
 */
const Press = ({ role = 'button', scaleTo = 0.95, overlay, onPress, style, surfaceStyle, children, ...rest }) => {
	const scale = useSharedValue(1)
	const squeezed = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }))
	const control = {
		role,
		onPress: useSingleTap(onPress, role),
		onPressIn: () => scale.set(withSpring(scaleTo, SQUEEZE)),
		onPressOut: () => scale.set(withSpring(1, SQUEEZE)),
		...rest,
	}
	const surface = <Animated.View style={[styles.surface, surfaceStyle, squeezed]}>{children}</Animated.View>

	return overlay ? (
		<View style={[styles.target, style]}>
			<Pressable style={styles.overlay} {...control} />
			{surface}
		</View>
	) : (
		<Pressable style={[styles.target, style]} {...control}>
			{surface}
		</Pressable>
	)
}

const styles = StyleSheet.create({
	target: { minWidth: TARGET, minHeight: TARGET, maxWidth: '100%' },
	overlay: { position: 'absolute', inset: 0, zIndex: 1 },
	// Never `flexGrow`: on iOS that stretches the control over all the height that its ancestors could offer.
	surface: { minHeight: TARGET, justifyContent: 'center' },
})

export default Press
