import Row from '../../ui/Row'
import RowGroup from '../../ui/RowGroup'
import Section from '../../ui/Section'

const SOURCES = [
	{
		icon: 'mobile-screen',
		title: 'Your old phone',
		caption: 'Export there, in either format, and send the file here with AirDrop.',
	},
	{ icon: 'table', title: 'A spreadsheet', caption: 'An export that you have saved again as CSV UTF-8.' },
	{ icon: 'right-left', title: 'Foqos', caption: 'Its exported sessions. Breaks do not count as focus time.' },
]

const Sources = () => (
	<Section title="Files can come from" note="You see what a file holds before anything is added.">
		<RowGroup>
			{SOURCES.map((source) => (
				<Row key={source.title} {...source} />
			))}
		</RowGroup>
	</Section>
)

export default Sources
