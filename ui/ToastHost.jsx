import { StyleSheet, View } from 'react-native'
import { FadeInDown, FadeOutDown } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Toaster } from 'sonner-native'

import { COLUMN } from '../theme/metrics'
import { DEFAULT_MAX_SCALE, TYPE } from '../theme/type'
import { useTheme } from '../theme/useTheme'

import Icon from './basics/Icon'

const ICONS = {
	success: <Icon name="circle-check" size={20} tone="success" />,
	error: <Icon name="circle-exclamation" size={20} tone="danger" />,
}

const ANIMATION = { enter: FadeInDown, exit: FadeOutDown }

// Clears the tab bar and a pinned button. At the top a toast would cover Back and the title's action.
const ABOVE_FOOTER = 88

/** A toast only informs, so a tap goes to whatever lies under it. */
const TapThrough = ({ children }) => (
	<View testID="toast" style={styles.tapThrough}>
		{children}
	</View>
)

const ToastHost = () => {
	const { scheme, colors } = useTheme()
	const { bottom } = useSafeAreaInsets()
	return (
		<Toaster
			theme={scheme}
			// The overlay is modal, and would shut VoiceOver out of the screen.
			fullWindowOverlay={false}
			duration={3000}
			visibleToasts={1}
			icons={ICONS}
			ToastWrapper={TapThrough}
			animation={ANIMATION}
			position="bottom-center"
			offset={bottom + ABOVE_FOOTER}
			maxFontSizeMultiplier={DEFAULT_MAX_SCALE}
			toastOptions={{
				toastContainerStyle: { maxWidth: COLUMN.maxWidth, alignSelf: 'center' },
				style: {
					backgroundColor: scheme === 'dark' ? colors.well : colors.page,
					borderColor: colors.border,
					borderWidth: 1,
				},
				titleStyle: { ...TYPE.detail, fontWeight: 'normal', color: colors.text.main },
			}}
		/>
	)
}

const styles = StyleSheet.create({ tapThrough: { position: 'absolute', inset: 0, pointerEvents: 'none' } })

export default ToastHost
