import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'

import TimeField from '../../device/TimeField'
import { clockText } from '../../helpers/timeText'
import { selectUses24Hour } from '../../store/selectors'
import { useTheme } from '../../theme/useTheme'
import Field from '../../ui/basics/Field'
import FieldButton from '../../ui/basics/FieldButton'
import Stack from '../../ui/basics/Stack'

import { isOvernight } from './scheduleText'

const EDGES = { startMin: 'Start', endMin: 'End' }

const ScheduleTimes = ({ form, error, onChange }) => {
	const { field, fieldText } = useTheme()
	const uses24Hour = useSelector(selectUses24Hour)
	return (
		<Field error={error} hint={isOvernight(form) && 'Overnight: it ends the day after each day you chose.'}>
			<Stack row wrap>
				{Object.entries(EDGES).map(([edge, label]) => (
					<Field key={edge} label={label} style={styles.edge}>
						<TimeField
							label={label}
							minutes={form[edge]}
							uses24Hour={uses24Hour}
							onChange={(minutes) => onChange({ [edge]: minutes })}
							style={[field, fieldText]}
							renderField={({ onPress }) => (
								<FieldButton label={label} value={clockText(form[edge], uses24Hour)} icon="clock" onPress={onPress} />
							)}
						/>
					</Field>
				))}
			</Stack>
		</Field>
	)
}

// Side by side only where "10:00 PM" and its icon fit.
const styles = StyleSheet.create({ edge: { flexGrow: 1, flexBasis: 150 } })

export default ScheduleTimes
