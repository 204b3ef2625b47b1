import Toggle from './basics/Toggle'
import Row from './Row'

const SwitchRow = ({ value, onChange, ...rest }) => (
	<Row
		role="switch"
		aria-checked={value}
		onPress={() => onChange(!value)}
		trailing={<Toggle on={value} dimmed={rest.locked} />}
		{...rest}
	/>
)

export default SwitchRow
