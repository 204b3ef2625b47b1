import { Fragment } from 'react'
import { StyleSheet, View } from 'react-native'

import { useTheme } from '../theme/useTheme'

import Card from './basics/Card'
import Stack from './basics/Stack'
import Text from './basics/Text'

/** @param {{ label: string, value: string | number, tone?: string, testID?: string }[]} props.stats */
const StatStrip = ({ stats }) => {
	const { colors } = useTheme()
	return (
		<Card row gap="xs" style={styles.card}>
			{stats.map(({ label, value, tone, testID }, index) => (
				<Fragment key={label}>
					{index > 0 && <View style={[styles.divider, { backgroundColor: colors.border }]} />}
					<Stack accessible gap="xs" style={styles.stat}>
						<Text testID={testID} variant="figure" tone={tone} center tabular numberOfLines={1} adjustsFontSizeToFit>
							{value}
						</Text>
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
	// Equal columns, until a long figure needs more.
	stat: { flexGrow: 1, flexShrink: 1, minWidth: '27%' },
	divider: { width: 1, height: 30, alignSelf: 'center' },
})

export default StatStrip
