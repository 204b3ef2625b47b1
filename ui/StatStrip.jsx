import { Fragment } from 'react'
import { StyleSheet, View } from 'react-native'

import { useLargeText } from '../hooks/useLargeText'
import { SPACE } from '../theme/metrics'
import { useTheme } from '../theme/useTheme'

import Card from './basics/Card'
import Stack from './basics/Stack'
import Text from './basics/Text'

/**
 * Figures side by side. Large text stacks them.
 *
 * @param {{ label: string, value: string | number, unit?: string, tone?: string, testID?: string }[]} props.stats
 */
const StatStrip = ({ stats }) => {
	const { colors } = useTheme()
	const row = !useLargeText()
	return (
		<Card row={row} gap={row ? 'xs' : 'md'} style={row && styles.card}>
			{stats.map(({ label, value, unit, tone, testID }, index) => (
				<Fragment key={label}>
					{row && index > 0 && <View style={[styles.divider, { backgroundColor: colors.border }]} />}
					<Stack accessible gap="xs" style={row && styles.stat}>
						<Stack row wrap gap={null} style={styles.figure}>
							<Text testID={testID} variant="figure" tone={tone} tabular numberOfLines={1} adjustsFontSizeToFit>
								{value}
							</Text>
							{unit && (
								<Text variant="small" tone={tone}>
									{unit}
								</Text>
							)}
						</Stack>
						<Text variant="small" tone="soft" center>
							{label}
						</Text>
					</Stack>
				</Fragment>
			))}
		</Card>
	)
}

const styles = StyleSheet.create({
	card: { alignItems: 'flex-start', paddingHorizontal: 6 },
	stat: { flex: 1 },
	// The unit drops below a long figure.
	figure: { alignItems: 'baseline', justifyContent: 'center', columnGap: SPACE.xs },
	divider: { width: 1, height: 30, alignSelf: 'center' },
})

export default StatStrip
