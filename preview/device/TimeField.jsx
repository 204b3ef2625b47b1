import { minutesFrom, timeText } from '../fieldText'
import TypedField from '../TypedField'

const TimeField = ({ minutes, ...field }) => (
	<TypedField {...field} type="time" text={timeText(minutes)} parse={minutesFrom} />
)

export default TimeField
