import { useWindowDimensions } from 'react-native'

import { COLUMN } from '../theme/metrics'

/** Whether text is so large, on a phone, that it needs the width which icons and neighbours would take. */
export const useLargeText = () => {
	const { fontScale, width } = useWindowDimensions()
	return fontScale > 1.4 && width < COLUMN.maxWidth
}
