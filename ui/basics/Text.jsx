import { Text as NativeText, StyleSheet } from 'react-native'

import { DEFAULT_MAX_SCALE, MAX_SCALE, TYPE } from '../../theme/type'
import { useTheme } from '../../theme/useTheme'

const HEADING_LEVEL = { title: 1, heading: 2 }

/**
 * @param {string} [props.variant] A key of `TYPE`. `title` and `heading` are headings to a screen reader.
 * @param {string} [props.tone] `main`, `soft`, `accent`, `danger`, `success`, `warning`, or `onFill` for white.
 * @param {boolean} [props.tabular] Gives every digit one width, so that a running time stands still.
 */
const Text = ({ variant = 'body', tone = 'main', level = HEADING_LEVEL[variant], center, tabular, style, ...rest }) => {
	const { colors } = useTheme()
	const color = tone === 'onFill' ? colors.onFill : colors.text[tone]
	return (
		<NativeText
			role={level && 'heading'}
			aria-level={level}
			maxFontSizeMultiplier={MAX_SCALE[variant] ?? DEFAULT_MAX_SCALE}
			style={[TYPE[variant], styles.text, { color }, center && styles.center, tabular && styles.tabular, style]}
			{...rest}
		/>
	)
}

const styles = StyleSheet.create({
	text: { flexShrink: 1, maxWidth: '100%' },
	center: { textAlign: 'center' },
	tabular: { fontVariant: ['tabular-nums'] },
})

export default Text
