import { memo } from 'react'
import { StyleSheet } from 'react-native'

import { useLargeText } from '../../hooks/useLargeText'
import { SPACE } from '../../theme/metrics'
import IconCircle from '../../ui/basics/IconCircle'
import Stack from '../../ui/basics/Stack'
import Text from '../../ui/basics/Text'
import RowGroup from '../../ui/RowGroup'

import { sessionWords } from './sessionText'

const ICONS = { MANUAL: 'hand-pointer', SCHEDULE: 'calendar-days', LOCATION: 'location-dot' }

/** @param {number} props.at Where an open session ends for the time being. */
const SessionRow = ({ session, first, last, at, uses24Hour }) => {
	const { length, times, warning, origin } = sessionWords(session, at, uses24Hour)
	const icon = length ? (ICONS[session.source] ?? 'file-import') : 'life-ring'
	const tone = warning ? 'warning' : session.endedAt === null ? 'accent' : 'soft'
	const hasRoom = !useLargeText()
	return (
		<RowGroup first={first} last={last}>
			<Stack row accessible accessibilityHint={origin} testID="session" style={styles.row}>
				{hasRoom && <IconCircle name={icon} tone={tone} />}
				<Stack fill style={styles.words}>
					<Stack row wrap gap={null} style={styles.top}>
						<Text variant="label">{session.blockName}</Text>
						{length && (
							<Text variant="label" tabular>
								{length}
							</Text>
						)}
					</Stack>
					<Text variant="caption" tone="soft">
						{times}
					</Text>
					{warning && (
						<Text variant="caption" tone="warning">
							{warning}
						</Text>
					)}
				</Stack>
			</Stack>
		</RowGroup>
	)
}

const styles = StyleSheet.create({
	row: { paddingHorizontal: SPACE.lg, paddingVertical: 10 },
	words: { gap: 2 },
	// The length drops below a name that needs the whole width.
	top: { justifyContent: 'space-between', columnGap: SPACE.md },
})

export default memo(SessionRow)
