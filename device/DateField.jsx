import { DAY, dayOf } from '../rules/time/units'
import WheelField from './parts/WheelField'

const DateField = ({ label, day, onChange, renderField }) => (
	<WheelField
		label={label}
		mode="date"
		seconds={day * DAY}
		onChange={(seconds) => onChange(dayOf(seconds, 0))}
		renderField={renderField}
	/>
)

export default DateField
