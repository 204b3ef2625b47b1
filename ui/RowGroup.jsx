import { StyleSheet, View } from 'react-native'

import { CORNER } from '../theme/metrics'
import { useTheme } from '../theme/useTheme'

/** Joins rows into one card. A recycling list wraps each row in its own, and says which are `first` and `last`. */
const RowGroup = ({ first = true, last = true, children }) => {
	const { colors } = useTheme()
	return (
		<View style={[styles.group, first && styles.first, last && styles.last, { backgroundColor: colors.card }]}>
			{children}
		</View>
	)
}

const { borderRadius, borderCurve } = CORNER.card

const styles = StyleSheet.create({
	group: { borderCurve },
	first: { borderTopLeftRadius: borderRadius, borderTopRightRadius: borderRadius, paddingTop: 6 },
	last: { borderBottomLeftRadius: borderRadius, borderBottomRightRadius: borderRadius, paddingBottom: 6 },
})

export default RowGroup
