import Field from '../../ui/basics/Field'
import RowGroup from '../../ui/RowGroup'
import SwitchRow from '../../ui/SwitchRow'

const NeedsKeyField = (props) => (
	<Field hint="With this on, weakening the block or its schedules always takes a scan. So does turning this off.">
		<RowGroup>
			<SwitchRow icon="shield-halved" title="Changes need the key" {...props} />
		</RowGroup>
	</Field>
)

export default NeedsKeyField
