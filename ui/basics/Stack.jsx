import { StyleSheet, View } from 'react-native'

import { SPACE } from '../../theme/metrics'

/**
 * Spaces its children down the page, or across it with `row`.
 *
 * @param {string} [props.gap] A key of `SPACE`.
 * @param {boolean} [props.fill] Takes the room that its siblings leave.
 */
const Stack = ({ row, gap = 'md', wrap, center, fill, style, ...rest }) => (
	<View
		style={[
			{ gap: SPACE[gap] },
			row && styles.row,
			wrap && styles.wrap,
			center && styles.center,
			fill && styles.fill,
			style,
		]}
		{...rest}
	/>
)

const styles = StyleSheet.create({
	row: { flexDirection: 'row', alignItems: 'center' },
	wrap: { flexWrap: 'wrap' },
	center: { alignItems: 'center', justifyContent: 'center' },
	fill: { flex: 1 },
})

export default Stack
