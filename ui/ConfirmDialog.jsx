import { StyleSheet } from 'react-native'

import Button from './basics/Button'
import Stack from './basics/Stack'
import Dialog from './Dialog'

/** Asks before something that cannot be taken back. While `busy` it cannot be closed. Children go above the buttons. */
const ConfirmDialog = ({ danger, busy, onConfirm, onCancel, children, ...rest }) => (
	<Dialog tone={danger ? 'danger' : 'accent'} onClose={() => busy || onCancel()} {...rest}>
		{children}
		<Stack row wrap>
			<Button title="Cancel" variant="outline" disabled={busy} onPress={onCancel} style={styles.button} />
			<Button
				title="Confirm"
				variant={danger ? 'danger' : 'main'}
				loading={busy}
				onPress={onConfirm}
				style={styles.button}
			/>
		</Stack>
	</Dialog>
)

const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: '45%' } })

export default ConfirmDialog
