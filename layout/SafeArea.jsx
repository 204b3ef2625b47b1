import { useWindowDimensions } from 'react-native'
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context'

import { DEVICES } from './devices'

/** Gives the insets of whichever device the window is sized as. */
const SafeArea = ({ children }) => {
	const window = useWindowDimensions()
	const { width, height, insets } = DEVICES.find((device) => device.width === window.width)
	return (
		<SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
			<SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
		</SafeAreaFrameContext>
	)
}

export default SafeArea
