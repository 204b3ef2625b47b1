import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native'

import { CORNER, SPACE } from '../theme/metrics'
import { useTheme } from '../theme/useTheme'

import Message from './Message'

/** A card over the screen, with its buttons as children. It goes at once when closed, so it cannot be tapped twice. */
const Dialog = ({ visible, onClose, children, ...message }) => {
	const { colors } = useTheme()
	if (!visible) return null
	return (
		<Modal
			transparent
			animationType="fade"
			aria-label={message.title}
			onRequestClose={onClose}
			supportedOrientations={['portrait', 'landscape']}
		>
			<View style={[styles.backdrop, { backgroundColor: colors.backdrop }]} onAccessibilityEscape={onClose}>
				<View style={[styles.card, { backgroundColor: colors.card }]}>
					<ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
						<Message {...message} />
						{children}
					</ScrollView>
				</View>
				<Pressable aria-hidden tabIndex={-1} onPress={onClose} style={[StyleSheet.absoluteFill, styles.outside]} />
			</View>
		</Modal>
	)
}

const styles = StyleSheet.create({
	backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.xl },
	card: { ...CORNER.button, width: '100%', maxWidth: 380, maxHeight: '85%', zIndex: 1 },
	content: { padding: SPACE.xl, gap: SPACE.xl },
	outside: { zIndex: 0 },
})

export default Dialog
