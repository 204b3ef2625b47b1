import { StyleSheet } from 'react-native'

import { CORNER, SPACE } from '../../theme/metrics'
import { useTheme } from '../../theme/useTheme'

import Press from './Press'
import Text from './Text'

/** A short choice: a check box, or a radio with `role="radio"`. With `fill`, the chips of a row share its width. */
const Chip = ({ label, checked, role = 'checkbox', fill, style, ...rest }) => {
	const { colors } = useTheme()
	const surface = checked
		? { backgroundColor: colors.fill.accent, borderColor: colors.fill.accent }
		: { backgroundColor: colors.card, borderColor: colors.border }
	return (
		<Press
			role={role}
			aria-label={label}
			aria-checked={checked}
			style={[fill && styles.fill, style]}
			surfaceStyle={[styles.chip, fill && styles.tight, surface]}
			{...rest}
		>
			<Text variant="detail" tone={checked ? 'onFill' : 'main'} center>
				{label}
			</Text>
		</Press>
	)
}

const styles = StyleSheet.create({
	chip: { ...CORNER.round, borderWidth: 1, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
	// The limit keeps a chip that wraps onto a line of its own from filling it.
	fill: { flexGrow: 1, maxWidth: 80 },
	tight: { paddingHorizontal: SPACE.xs },
})

export default Chip
