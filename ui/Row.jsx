import { StyleSheet, View } from 'react-native'

import { SPACE } from '../theme/metrics'

import Icon from './basics/Icon'
import IconCircle from './basics/IconCircle'
import Press from './basics/Press'
import Stack from './basics/Stack'
import Text from './basics/Text'

/**
 * One line of a `RowGroup`. With `onPress` it is a button named by its title alone, and its caption is the hint.
 *
 * @param {string} [props.tone] Colours the icon; `danger` colours the title too.
 * @param {import('react').ReactNode} [props.trailing] Replaces the chevron.
 */
const Row = ({ title, caption, value, icon, tone = 'accent', trailing, onPress, disabled, style, ...rest }) => {
	const content = (
		<>
			{icon && <IconCircle name={icon} tone={tone} />}
			<View style={styles.words}>
				<Text variant="label" tone={tone === 'danger' ? 'danger' : 'main'}>
					{title}
				</Text>
				{caption ? (
					<Text variant="caption" tone="soft">
						{caption}
					</Text>
				) : null}
			</View>
			{value !== undefined && (
				<Text variant="label" tone={onPress ? 'soft' : 'main'} tabular style={styles.value}>
					{value}
				</Text>
			)}
			{trailing ?? (onPress && <Icon name="chevron-right" size={14} tone="soft" />)}
		</>
	)

	if (!onPress) {
		return (
			<Stack style={[styles.row, style]} {...rest}>
				{content}
			</Stack>
		)
	}
	return (
		<Press
			aria-label={title}
			accessibilityHint={[value, caption].filter(Boolean).join('. ') || undefined}
			scaleTo={0.98}
			onPress={onPress}
			disabled={disabled}
			surfaceStyle={[styles.row, disabled && styles.disabled, style]}
			{...rest}
		>
			{content}
		</Press>
	)
}

const styles = StyleSheet.create({
	row: {
		minHeight: 52,
		flexDirection: 'row',
		alignItems: 'center',
		gap: SPACE.md,
		paddingHorizontal: SPACE.lg,
		paddingVertical: 10,
	},
	words: { flex: 1, gap: 2 },
	value: { maxWidth: '50%', textAlign: 'right' },
	disabled: { opacity: 0.5 },
})

export default Row
