import { DAY, MINUTE } from '../rules/time/units'
import WheelField from './parts/WheelField'

// Any day but the first: the native wheel takes a date of 0 for "not set" and shows the present time.
const ANY_DAY = 10000 * DAY

/** The wheel follows the phone's 12 or 24-hour setting by itself. */
const TimeField = ({ label, minutes, onChange, renderField }) => (
	<WheelField
		label={label}
		mode="time"
		seconds={ANY_DAY + minutes * MINUTE}
		onChange={(seconds) => onChange(Math.floor((seconds % DAY) / MINUTE))}
		renderField={renderField}
	/>
)

export default TimeField
