import Tick from './basics/Tick'
import Row from './Row'

/** A row that is a check box, or a radio with `role="radio"`. */
const CheckRow = ({ checked, role = 'checkbox', ...rest }) => (
	<Row
		role={role}
		aria-checked={checked}
		trailing={<Tick checked={checked} round={role === 'radio'} dimmed={rest.locked} />}
		{...rest}
	/>
)

export default CheckRow
