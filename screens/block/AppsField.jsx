import { appsText } from '../../helpers/countText'
import Field from '../../ui/basics/Field'
import Row from '../../ui/Row'
import RowGroup from '../../ui/RowGroup'
import Strip from '../../ui/Strip'

/** @param {boolean} props.voided The block's apps were lost with Screen Time access. */
const AppsField = ({ form, voided, error, onChoose }) => (
	<Field label="What to block" hint="Leave Physical Blocker itself unticked, or it could be blocked too." error={error}>
		{voided && !form.appSelection && (
			<Strip tone="warning" message="iOS forgot these apps when Screen Time access was turned off. Pick them again." />
		)}
		<RowGroup>
			<Row
				icon="table-cells-large"
				title="Choose apps"
				caption={(form.appSelection && appsText(form.appCounts)) || 'None yet'}
				onPress={onChoose}
			/>
		</RowGroup>
	</Field>
)

export default AppsField
