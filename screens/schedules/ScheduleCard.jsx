import { memo } from 'react'
import { StyleSheet } from 'react-native'
import { useNavigation } from '@react-navigation/native'
import { useSelector } from 'react-redux'

import { Route } from '../../routes'
import { saveSchedule } from '../../store/schedules'
import { selectBlock, selectUses24Hour } from '../../store/selectors'
import { SPACE } from '../../theme/metrics'
import Badge from '../../ui/basics/Badge'
import Card from '../../ui/basics/Card'
import Press from '../../ui/basics/Press'
import Stack from '../../ui/basics/Stack'
import Text from '../../ui/basics/Text'
import Toggle from '../../ui/basics/Toggle'

import { daysText, isOvernight, windowText } from './scheduleText'

const OVERNIGHT = 'Overnight'

/** `run` is the screen's `useAction`, which shows any refusal. */
const ScheduleCard = ({ schedule, run }) => {
	const navigation = useNavigation()
	const name = useSelector((state) => selectBlock(state, schedule.blockId)?.name)
	const uses24Hour = useSelector(selectUses24Hour)

	const { id, enabled } = schedule
	const days = daysText(schedule.weekdays)
	const times = windowText(schedule, uses24Hour)
	const overnight = isOvernight(schedule)
	const label = [name, times, days, overnight && OVERNIGHT].filter(Boolean).join(', ')
	const tone = enabled ? 'main' : 'soft'

	return (
		<Card row gap="sm">
			<Press
				aria-label={label}
				accessibilityHint="Edits this schedule"
				scaleTo={0.98}
				onPress={() => navigation.navigate(Route.SCHEDULE_EDITOR, { scheduleId: id })}
				style={styles.summary}
				surfaceStyle={styles.lines}
			>
				<Text variant="detail" tone={enabled ? 'accent' : 'soft'}>
					{name}
				</Text>
				<Text variant="item" tone={tone}>
					{times}
				</Text>
				<Stack row wrap gap="sm">
					<Text variant="caption" tone="soft">
						{days}
					</Text>
					{overnight && <Badge icon="moon" label={OVERNIGHT} />}
				</Stack>
			</Press>
			<Press
				role="switch"
				aria-label={label}
				aria-checked={enabled}
				onPress={() => run(saveSchedule({ ...schedule, enabled: !enabled }))}
			>
				<Toggle on={enabled} />
			</Press>
		</Card>
	)
}

const styles = StyleSheet.create({ summary: { flex: 1 }, lines: { gap: SPACE.xs } })

export default memo(ScheduleCard)
