import Field from '../../ui/basics/Field'
import RowGroup from '../../ui/RowGroup'
import SwitchRow from '../../ui/SwitchRow'

const NeedsKeyField = (props) => (
	<Field hint="Nothing weakens this block without a scan, even while it is not blocking. That covers its schedules, and this switch.">
		<RowGroup>
			<SwitchRow icon="shield-halved" title="Changes need the key" {...props} />
		</RowGroup>
	</Field>
)

export default NeedsKeyField
