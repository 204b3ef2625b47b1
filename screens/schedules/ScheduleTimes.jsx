import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import TimeField from '../../device/TimeField'
import { clockText } from '../../helpers/timeText'
import { useLargeText } from '../../hooks/useLargeText'
import { hasKeys } from '../../rules/blocks/state'
import { selectUses24Hour } from '../../store/selectors'
import { useTheme } from '../../theme/useTheme'
import Field from '../../ui/basics/Field'
import FieldButton from '../../ui/basics/FieldButton'
import Stack from '../../ui/basics/Stack'
import Text from '../../ui/basics/Text'
import RowGroup from '../../ui/RowGroup'
import SwitchRow from '../../ui/SwitchRow'

import { isOvernight } from './scheduleText'

const SWITCHES = { ALL_DAY: 'All day', UNTIL_KEY: 'Until I use my key' }
const EDGES = { startMin: 'Start', endMin: 'End' }

const isKeyless = (block) => Boolean(block) && !hasKeys(block)

/** What stands in place of a time that cannot be set, so that the switches stay under the finger. */
const fixedOf = ({ kind }, block) =>
	({
		TIMED: {},
		ALL_DAY: { startMin: 'Midnight', endMin: 'Midnight' },
		UNTIL_KEY: { endMin: isKeyless(block) ? 'Your return' : 'Your key' },
	})[kind]

const untilKeyHint = (block) =>
	isKeyless(block)
		? 'From its next start, it blocks until you come back to its place. This block has no key, so if you are there already, you must leave and come back.'
		: 'From its next start, it blocks until you use the key.'

const kindHint = ({ kind }, block) =>
	kind === 'UNTIL_KEY'
		? untilKeyHint(block)
		: isKeyless(block) && 'Coming back to its place ends it early, as a key would.'

const ScheduleTimes = ({ form, block, error, onChange }) => {
	const { field, fieldText } = useTheme()
	const uses24Hour = useSelector(selectUses24Hour)
	const stacked = useLargeText()
	const fixed = fixedOf(form, block)

	const renderEdge = ([edge, label]) => (
		<Field key={edge} label={label} style={!stacked && styles.edge}>
			{fixed[edge] ? (
				<View style={[field, styles.fixed]}>
					<Text tone="soft">{fixed[edge]}</Text>
				</View>
			) : (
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
			)}
		</Field>
	)

	return (
		<Stack>
			<Field error={error} hint={isOvernight(form) && 'Overnight: it ends the day after each day you chose.'}>
				<Stack row={!stacked} wrap={!stacked}>
					{Object.entries(EDGES).map(renderEdge)}
				</Stack>
			</Field>
			<Field hint={kindHint(form, block)}>
				<RowGroup>
					{Object.entries(SWITCHES).map(([kind, title]) => (
						<SwitchRow
							key={kind}
							title={title}
							value={form.kind === kind}
							onChange={(isOn) => onChange({ kind: isOn ? kind : 'TIMED' })}
						/>
					))}
				</RowGroup>
			</Field>
		</Stack>
	)
}

const styles = StyleSheet.create({
	// Side by side only where "10:00 PM" and its icon fit.
	edge: { flexGrow: 1, flexBasis: 150 },
	fixed: { justifyContent: 'center', backgroundColor: 'transparent' },
})

export default ScheduleTimes
