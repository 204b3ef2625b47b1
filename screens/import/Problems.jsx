import Row from '../../ui/Row'
import RowGroup from '../../ui/RowGroup'
import Section from '../../ui/Section'

import { causeText, linesText } from './importText'

const Problems = ({ problems }) => (
	<Section
		title="Could not be read"
		note="Correct these lines and choose the file again, now or later. Nothing is doubled."
	>
		<RowGroup>
			{problems.map((problem) => (
				<Row key={problem.cause} accessible title={linesText(problem)} caption={causeText(problem)} />
			))}
		</RowGroup>
	</Section>
)

export default Problems
