import { canReadTags } from '../../device/hardware'
import Page from '../../ui/Page'
import Row from '../../ui/Row'
import RowGroup from '../../ui/RowGroup'
import Section from '../../ui/Section'
import { useAllowance } from '../emergency/useAllowance'

import { helpTopics } from './helpTopics'

/** It names the way out through iOS's Settings, and on purpose has no button that leads there. */
const Help = () => {
	const topics = helpTopics({ ...useAllowance(), readsTags: canReadTags() })
	return (
		<Page title="Help">
			{topics.map(({ points, ...topic }) => (
				<Section key={topic.title} {...topic}>
					<RowGroup>
						{points.map((point) => (
							<Row key={point.title} accessible {...point} />
						))}
					</RowGroup>
				</Section>
			))}
		</Page>
	)
}

export default Help
