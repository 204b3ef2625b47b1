import DateField from '../device/DateField'
import { dayText } from '../helpers/timeText'
import { useTheme } from '../theme/useTheme'

import Field from './basics/Field'
import FieldButton from './basics/FieldButton'

/** A labelled date, as days since 1970. Other props go to the `Field`. */
const DayField = ({ label, day, onChange, ...rest }) => {
	const { field, fieldText } = useTheme()
	return (
		<Field label={label} {...rest}>
			<DateField
				label={label}
				day={day}
				onChange={onChange}
				style={[field, fieldText]}
				renderField={({ onPress }) => (
					<FieldButton label={label} value={dayText(day)} icon="calendar" onPress={onPress} />
				)}
			/>
		</Field>
	)
}

export default DayField
