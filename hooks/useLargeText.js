import { useSyncExternalStore } from 'react'
import { Dimensions } from 'react-native'

import { COLUMN } from '../theme/metrics'

const onResize = (listener) => {
	const subscription = Dimensions.addEventListener('change', listener)
	return () => subscription.remove()
}

const isLarge = () => {
	const { fontScale, width } = Dimensions.get('window')
	return fontScale > 1.4 && width < COLUMN.maxWidth
}

/**
 * Whether text is so large, on a phone, that it needs the width which icons and neighbours would take. Every button
 * asks, so it renders them again only when the answer changes.
 */
export const useLargeText = () => useSyncExternalStore(onResize, isLarge)

/** The height, at normal text, that a page needs for a large icon above its first button. */
const TALL_ENOUGH = 600

const isShort = () => {
	const { fontScale, height } = Dimensions.get('window')
	return height / fontScale < TALL_ENOUGH
}

/** Whether a small phone, or large text, leaves so few lines that a large icon would push a button out of sight. */
export const useFewLines = () => useSyncExternalStore(onResize, isShort)
