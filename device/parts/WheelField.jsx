import DateTimePicker from '@react-native-community/datetimepicker'
import { useState } from 'react'
import DateTimePickerModal from 'react-native-modal-datetime-picker'

/** The modal still passes `onChange`, which the picker has deprecated. */
const Wheel = ({ onChange, ...props }) => <DateTimePicker {...props} onValueChange={onChange} />

/**
 * A field that opens iOS's wheel on a wall-clock reading, given as seconds since 1970. The wheel runs in UTC, which
 * skips and repeats no hour, so 02:30 can be chosen on the day that the clocks jump.
 */
const WheelField = ({ label, mode, seconds, onChange, renderField }) => {
	const [open, setOpen] = useState(false)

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
				onConfirm={confirm}
				onCancel={() => setOpen(false)}
			/>
		</>
	)
}

export default WheelField
