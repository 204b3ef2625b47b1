import DateTimePicker from '@react-native-community/datetimepicker'
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import DateTimePickerModal, { CancelButton, cancelButtonStyles } from 'react-native-modal-datetime-picker'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { isSecondTap } from '../../helpers/lastTap'

const MARGIN = 10

/** The modal still passes `onChange`, which the picker has deprecated. */
const Wheel = ({ onChange, ...props }) => <DateTimePicker {...props} onValueChange={onChange} />

/** Its own padding leaves no room for large text. */
const Cancel = (props) => (
	<CancelButton {...props} style={{ ...cancelButtonStyles, text: [cancelButtonStyles.text, styles.unpadded] }} />
)

/**
 * A field that opens iOS's wheel on a wall-clock reading, given as seconds since 1970. The wheel runs in UTC, which
 * skips and repeats no hour, so 02:30 can be chosen on the day that the clocks jump.
 */
const WheelField = ({ label, mode, seconds, onChange, renderField }) => {
	const [open, setOpen] = useState(false)
	const { bottom } = useSafeAreaInsets()

	const confirm = (date) => {
		setOpen(false)
		onChange(date.getTime() / 1000)
	}

	return (
		<>
			{renderField({ onPress: () => setOpen(true) })}
			<DateTimePickerModal
				isVisible={open}
				mode={mode}
				date={new Date(seconds * 1000)}
				timeZoneName="UTC"
				accessibilityLabel={label}
				customPickerIOS={Wheel}
				customCancelButtonIOS={Cancel}
				pickerStyleIOS={styles.centred}
				// The library knows the home bar only of the iPhones that it lists.
				modalStyleIOS={[styles.sheet, { marginBottom: Math.max(bottom, MARGIN) }]}
				modalPropsIOS={{ onBackdropPress: (event) => isSecondTap(event) || setOpen(false) }}
				onConfirm={confirm}
				onCancel={() => setOpen(false)}
			/>
		</>
	)
}

const styles = StyleSheet.create({
	// The native wheel sets its own width.
	centred: { alignItems: 'center' },
	unpadded: { padding: 0 },
	sheet: { alignSelf: 'center', width: '100%', maxWidth: 420, marginHorizontal: 0, paddingHorizontal: MARGIN },
})

export default WheelField
