import Section from '../../ui/Section'
import Segments from '../../ui/Segments'

const FORMATS = [
	{ value: 'STANDARD', title: 'Standard', note: 'For scripts and other apps, and for a new phone.' },
	{ value: 'SPREADSHEET', title: 'Spreadsheet', note: 'For sorting and charts, and for a new phone.' },
]

const FormatChoice = ({ chosen, onChange }) => (
	<Section title="Format" note={FORMATS.find(({ value }) => value === chosen).note}>
		<Segments label="Format" options={FORMATS} value={chosen} onChange={onChange} />
	</Section>
)

export default FormatChoice
