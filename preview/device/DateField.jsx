import { dateText, dayFrom } from '../fieldText'
import TypedField from '../TypedField'

const DateField = ({ day, ...field }) => <TypedField {...field} type="date" text={dateText(day)} parse={dayFrom} />

export default DateField
