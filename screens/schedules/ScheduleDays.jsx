import { StyleSheet, useWindowDimensions } from 'react-native'

import { WEEKDAYS } from '../../helpers/timeText'
import { SPACE, TARGET } from '../../theme/metrics'
import Chip from '../../ui/basics/Chip'
import Field from '../../ui/basics/Field'
import Stack from '../../ui/basics/Stack'
import TextLink from '../../ui/basics/TextLink'

import { DAY_SETS } from './scheduleText'

const ONE_ROW_WIDTH = 7 * TARGET + 6 * SPACE.xs + 2 * SPACE.lg

const ScheduleDays = ({ weekdays, error, onChange, onLayout }) => {
	const isNarrow = useWindowDimensions().width < ONE_ROW_WIDTH
	const toggle = (day) =>
		onChange({ weekdays: weekdays.includes(day) ? weekdays.filter((other) => other !== day) : [...weekdays, day] })

	return (
		<Field label="Days" error={error} onLayout={onLayout}>
			<Stack row wrap gap="xs" role="group" aria-label="Days">
				{WEEKDAYS.map((label, day) => (
					<Chip
						key={label}
						fill
						label={label}
						checked={weekdays.includes(day)}
						onPress={() => toggle(day)}
						style={isNarrow && styles.quarter}
					/>
				))}
			</Stack>
			<Stack row wrap gap={null} style={styles.shortcuts}>
				{Object.entries(DAY_SETS).map(([title, days]) => (
					<TextLink key={title} title={title} onPress={() => onChange({ weekdays: days })} />
				))}
			</Stack>
		</Field>
	)
}

const styles = StyleSheet.create({
	// Four and three, so that Saturday is not left on a line of its own.
	quarter: { flexGrow: 0, minWidth: '23.5%' },
	shortcuts: { columnGap: SPACE.xl, marginVertical: -SPACE.sm },
})

export default ScheduleDays
