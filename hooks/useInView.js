import { useSyncExternalStore } from 'react'
import { useIsFocused } from '@react-navigation/native'

import { isForeground, onForegroundChange } from '../device/lifecycle'

/** Whether this screen can be seen: it is in front, and so is the app. Nothing ticks, watches or films otherwise. */
export const useInView = () => {
	const focused = useIsFocused()
	const foreground = useSyncExternalStore(onForegroundChange, isForeground)
	return focused && foreground
}
