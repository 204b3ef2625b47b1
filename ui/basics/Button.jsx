import { ActivityIndicator, StyleSheet } from 'react-native'

import { useLargeText } from '../../hooks/useLargeText'
import { CORNER, SPACE, TARGET } from '../../theme/metrics'
import { useTheme } from '../../theme/useTheme'

import Icon from './Icon'
import Press from './Press'
import Text from './Text'

const CLEAR = 'transparent'

const looksOf = ({ colors, tint }) => ({
	main: { tone: 'onFill', fill: colors.fill.accent },
	tinted: { tone: 'accent', fill: tint('accent', 'badge') },
	outline: { tone: 'main', border: colors.border },
	danger: { tone: 'onFill', fill: colors.fill.danger },
	dangerOutline: { tone: 'danger', border: colors.fill.danger },
	disabled: { tone: 'soft', fill: colors.well },
})

/**
 * @param {string} [props.variant] `main`, `tinted`, `outline`, `danger` or `dangerOutline`.
 * @param {boolean} [props.compact] 44 high instead of 56, for use inside a card.
 * @param {boolean} [props.loading] Ignores taps and shows a spinner. The name and the size stay.
 */
const Button = ({ title, variant = 'main', icon, compact, loading = false, disabled = false, ...rest }) => {
	const theme = useTheme()
	const hasRoom = !useLargeText()
	const { tone, fill = CLEAR, border = CLEAR } = looksOf(theme)[disabled ? 'disabled' : variant]
	const surface = { backgroundColor: fill, borderColor: border }
	const content = [loading && styles.covered, disabled && styles.faded]
	return (
		<Press
			aria-label={title}
			aria-busy={loading}
			disabled={disabled || loading}
			surfaceStyle={[styles.button, compact && styles.compact, surface]}
			{...rest}
		>
			{icon && hasRoom && <Icon name={icon} size={compact ? 14 : 17} tone={tone} style={content} />}
			<Text variant="button" tone={tone} center style={[compact && styles.compactLabel, content]}>
				{title}
			</Text>
			{loading && (
				<ActivityIndicator
					aria-hidden
					color={theme.colors.text[tone] ?? theme.colors.onFill}
					style={StyleSheet.absoluteFill}
				/>
			)}
		</Press>
	)
}

const styles = StyleSheet.create({
	button: {
		...CORNER.button,
		minHeight: 56,
		flexDirection: 'row',
		alignItems: 'center',
		gap: SPACE.sm,
		paddingHorizontal: SPACE.lg,
		paddingVertical: SPACE.sm,
		borderWidth: 1.5,
	},
	compact: { ...CORNER.card, minHeight: TARGET, paddingHorizontal: 14 },
	compactLabel: { fontSize: 15 },
	covered: { opacity: 0 },
	faded: { opacity: 0.7 },
})

export default Button
