import { StyleSheet } from 'react-native'

import { lengthText } from '../../helpers/timeText'
import { SPACE } from '../../theme/metrics'
import Stack from '../../ui/basics/Stack'
import Text from '../../ui/basics/Text'

import { dayHeading } from './sessionText'

const DayHeading = ({ day, today, seconds }) => (
	<Stack row wrap gap={null} testID="day" style={styles.day}>
		<Text variant="label" tone="soft" level={2}>
			{dayHeading(day, today)}
		</Text>
		<Text variant="detail" tone="soft" tabular>
			{lengthText(seconds)}
		</Text>
	</Stack>
)

const styles = StyleSheet.create({
	day: { justifyContent: 'space-between', columnGap: SPACE.md, paddingTop: SPACE.xl, paddingBottom: SPACE.sm },
})

export default DayHeading
