import { StyleSheet } from 'react-native'

import DateField from '../../device/DateField'
import { daysText, dayText } from '../../helpers/timeText'
import { SPACE } from '../../theme/metrics'
import { useTheme } from '../../theme/useTheme'
import Chip from '../../ui/basics/Chip'
import Field from '../../ui/basics/Field'
import FieldButton from '../../ui/basics/FieldButton'
import Stack from '../../ui/basics/Stack'
import RadioGroup from '../../ui/RadioGroup'
import Section from '../../ui/Section'

const RANGES = { all: 'All time', week: 'Last 7 days', month: 'Last 30 days', year: 'This year', dates: 'Two dates' }

const DayField = ({ label, day, onChange }) => {
	const { field, fieldText } = useTheme()
	return (
		<Field label={label} style={styles.day}>
			<DateField
				label={label}
				day={day}
				onChange={onChange}
				style={[field, fieldText]}
				renderField={({ onPress }) => (
					<FieldButton label={label} value={dayText(day)} icon="calendar" onPress={onPress} />
				)}
			/>
		</Field>
	)
}

/** The note spells the days out, which also shows that two dates may come in either order. */
const RangeChoice = ({ range, dates: [from, to], filter, onChange }) => (
	<Section title="Range" note={range !== 'all' && `Sessions started ${daysText(filter.firstDay, filter.lastDay)}`}>
		<RadioGroup label="Range" row wrap>
			{Object.entries(RANGES).map(([key, label]) => (
				<Chip key={key} role="radio" label={label} checked={key === range} onPress={() => onChange({ range: key })} />
			))}
		</RadioGroup>
		{range === 'dates' && (
			<Stack row wrap style={styles.days}>
				<DayField label="From" day={from} onChange={(day) => onChange({ dates: [day, to] })} />
				<DayField label="To" day={to} onChange={(day) => onChange({ dates: [from, day] })} />
			</Stack>
		)}
	</Section>
)

const styles = StyleSheet.create({ days: { marginTop: SPACE.sm }, day: { flexGrow: 1, flexBasis: 165 } })

export default RangeChoice
