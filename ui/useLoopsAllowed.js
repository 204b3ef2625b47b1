import { useSyncExternalStore } from 'react'
import { useIsFocused } from '@react-navigation/native'
import { useReducedMotion } from 'react-native-reanimated'

import { isForeground, onForegroundChange } from '../device/lifecycle'

/** Whether an endless animation may run: only where it is seen, and not under Reduce Motion. */
export const useLoopsAllowed = () => {
	const focused = useIsFocused()
	const foreground = useSyncExternalStore(onForegroundChange, isForeground)
	const reduced = useReducedMotion()
	return focused && foreground && !reduced
}
