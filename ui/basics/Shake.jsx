import { useEffect } from 'react'
import Animated, { useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated'

const SWINGS = [10, -10, 10, -10, 0]
const SWING_MS = 50

/** Shakes its children each time `count` rises. Reanimated skips the swings under Reduce Motion. */
const Shake = ({ count, style, children }) => {
	const offset = useSharedValue(0)
	const shaken = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }))

	useEffect(() => {
		if (count) offset.set(withSequence(...SWINGS.map((to) => withTiming(to, { duration: SWING_MS }))))
	}, [count, offset])

	return <Animated.View style={[style, shaken]}>{children}</Animated.View>
}

export default Shake
