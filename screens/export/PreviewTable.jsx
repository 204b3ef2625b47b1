import { ScrollView, StyleSheet, View } from 'react-native'

import { CORNER, SPACE } from '../../theme/metrics'
import { useTheme } from '../../theme/useTheme'
import Text from '../../ui/basics/Text'
import Section from '../../ui/Section'

/** The file's first rows, cell for cell. It is laid out by column, so that each is as wide as its longest cell. */
const PreviewTable = ({ table: [header, ...rows] }) => {
	const { colors } = useTheme()
	const rule = { borderColor: colors.border }
	return (
		<Section title="First rows" note="Scroll sideways to see all eight columns.">
			<ScrollView horizontal tabIndex={0} style={[styles.card, { backgroundColor: colors.card }]}>
				{header.map((name, column) => (
					<View key={name} accessible testID={`column:${name}`}>
						<View style={[styles.cell, { backgroundColor: colors.well }]}>
							<Text variant="small" tone="soft">
								{name}
							</Text>
						</View>
						{rows.map((row, index) => (
							<View key={index} style={[styles.cell, index > 0 && styles.ruled, rule]}>
								<Text variant="caption" tabular numberOfLines={1}>
									{/* An empty cell would have no height. */}
									{row[column] || '\u00A0'}
								</Text>
							</View>
						))}
					</View>
				))}
			</ScrollView>
		</Section>
	)
}

const styles = StyleSheet.create({
	card: { ...CORNER.card, flexGrow: 0 },
	cell: { paddingLeft: SPACE.lg, paddingRight: SPACE.sm, paddingVertical: 10 },
	ruled: { borderTopWidth: StyleSheet.hairlineWidth },
})

export default PreviewTable
