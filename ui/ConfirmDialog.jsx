import { useEffect, useState } from 'react'
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native'
import { useIsFocused } from '@react-navigation/native'

import { useLargeText } from '../hooks/useLargeText'
import { useSingleTap } from '../hooks/useSingleTap'
import { CORNER, SPACE } from '../theme/metrics'
import { useTheme } from '../theme/useTheme'

import Button from './basics/Button'
import Stack from './basics/Stack'
import Message from './Message'
import TapCover from './TapCover'

/**
 * A modal would cover a screen that it opens, so it waits out of sight until the user is back. It also waits for any work
 * that the return starts: iOS can leave a modal that is closed while it opens as an unseen sheet that takes every touch.
 */
const useMayShow = (busy) => {
	const focused = useIsFocused()
	const [user, setUser] = useState(focused ? 'here' : 'away')
	if (!focused && user !== 'away') setUser('away')
	if (focused && user === 'back' && !busy) setUser('here')
	// Such work starts in an effect too, so `busy` tells of it only at the next render.
	useEffect(() => {
		if (focused && user === 'away') setUser('back')
	}, [focused, user])
	return user === 'here'
}

/**
 * Asks before something that cannot be taken back. The question and any children scroll, and the buttons stay in sight.
 * While `busy` it cannot be closed.
 *
 * @param {string} props.verb The label of the yes button, which says what it does: "Delete", never "Confirm".
 */
const ConfirmDialog = ({ visible, verb, icon, danger, busy, onConfirm, onCancel, children, ...message }) => {
	const { colors } = useTheme()
	const mayShow = useMayShow(busy)
	const hasRoom = !useLargeText()
	const close = () => busy || onCancel()
	const tapOutside = useSingleTap(close)
	if (!verb) throw new Error(`The dialog “${message.title}” needs a verb for its yes button.`)
	if (!visible || !mayShow) return null
	return (
		<Modal
			transparent
			animationType="fade"
			aria-label={message.title}
			onRequestClose={close}
			supportedOrientations={['portrait', 'landscape']}
		>
			<View style={[styles.backdrop, { backgroundColor: colors.backdrop }]} onAccessibilityEscape={close}>
				<View style={[styles.card, { backgroundColor: colors.card }]}>
					<ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
						<Message icon={hasRoom && icon} tone={danger ? 'danger' : 'accent'} {...message} />
						{children}
					</ScrollView>
					<Stack row wrap style={styles.buttons}>
						<Button title="Cancel" variant="outline" disabled={busy} onPress={onCancel} style={styles.button} />
						<Button
							testID="confirm"
							title={verb}
							variant={danger ? 'danger' : 'main'}
							loading={busy}
							onPress={onConfirm}
							style={styles.button}
						/>
					</Stack>
				</View>
				<Pressable aria-hidden tabIndex={-1} onPress={tapOutside} style={[StyleSheet.absoluteFill, styles.outside]} />
				<TapCover />
			</View>
		</Modal>
	)
}

const styles = StyleSheet.create({
	backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.lg },
	card: { ...CORNER.button, width: '100%', maxWidth: 342, maxHeight: '88%', zIndex: 1 },
	content: { padding: SPACE.xl, paddingBottom: SPACE.md, gap: SPACE.xl },
	buttons: { padding: SPACE.xl, paddingTop: SPACE.md },
	// Equal halves, until a label needs a line of its own. iOS would take a percentage of the card, padding and all.
	button: { flexGrow: 1, minWidth: 112 },
	outside: { zIndex: 0 },
})

export default ConfirmDialog
