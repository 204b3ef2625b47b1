import { memo } from 'react'
import { StyleSheet } from 'react-native'

import { lengthText } from '../../helpers/timeText'
import { secondsOf } from '../../rules/history/length'
import { SPACE } from '../../theme/metrics'
import IconCircle from '../../ui/basics/IconCircle'
import Stack from '../../ui/basics/Stack'
import Text from '../../ui/basics/Text'
import RowGroup from '../../ui/RowGroup'

import { causesText, spanText } from './sessionText'

const ICONS = { MANUAL: 'hand-pointer', SCHEDULE: 'calendar-days', LOCATION: 'location-dot' }

const toneOf = ({ source, endedAt, endReason }) => {
	if (endedAt === null) return 'accent'
	return (source && endReason === null) || endReason === 'EMERGENCY' ? 'warning' : 'success'
}

/** @param {number} props.at Where an open session ends for the time being. */
const SessionRow = ({ session, first, last, at, uses24Hour }) => (
	<RowGroup first={first} last={last}>
		<Stack row accessible testID="session" style={styles.row}>
			<IconCircle name={ICONS[session.source] ?? 'file-import'} tone={toneOf(session)} />
			<Stack fill style={styles.words}>
				<Stack row wrap gap={null} style={styles.top}>
					<Text variant="label">{session.blockName}</Text>
					<Text variant="label" tabular>
						{lengthText(secondsOf(session, at))}
					</Text>
				</Stack>
				<Text variant="caption" tone="soft">
					{spanText(session, uses24Hour)}
				</Text>
				<Text variant="caption" tone="soft">
					{causesText(session)}
				</Text>
			</Stack>
		</Stack>
	</RowGroup>
)

const styles = StyleSheet.create({
	row: { paddingHorizontal: SPACE.lg, paddingVertical: 10 },
	words: { gap: 2 },
	// The length drops below a name that needs the whole width.
	top: { justifyContent: 'space-between', columnGap: SPACE.md },
})

export default memo(SessionRow)
