import { StyleSheet, View } from 'react-native'

import { useLargeText } from '../hooks/useLargeText'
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
 * @param {boolean} [props.locked] Dims it and shows a lock. It still calls `onPress`, which should say why it is locked.
 */
const Row = ({ title, caption, icon, tone = 'accent', trailing, locked, onPress, style, ...rest }) => {
	const overlay = Boolean(onPress && caption)
	const hasRoom = !useLargeText()
	// A tick or a switch keeps its size, but a badge or a button grows with the text and needs a line of its own.
	const stacked = !hasRoom && !onPress
	const titleTone = tone === 'danger' ? 'danger' : 'main'
	const content = (
		<>
			{icon && hasRoom && <IconCircle name={icon} tone={locked ? 'soft' : tone} />}
			<View style={[styles.words, !stacked && styles.fill]}>
				<Text aria-hidden={overlay} variant="label" tone={locked ? 'soft' : titleTone}>
					{title}
				</Text>
				{caption ? (
					<Text variant="caption" tone="soft">
						{caption}
					</Text>
				) : null}
			</View>
			{locked && <Icon name="lock" size={14} tone="soft" />}
			{trailing ?? (onPress && !locked && <Icon name="chevron-right" size={14} tone="soft" />)}
		</>
	)

	if (!onPress) {
		return (
			<Stack style={[styles.row, stacked && styles.stacked, style]} {...rest}>
				{content}
			</Stack>
		)
	}
	return (
		<Press
			aria-label={title}
			accessibilityHint={locked ? `Locked. ${caption ?? ''}`.trim() : caption}
			overlay={overlay}
			scaleTo={0.98}
			onPress={onPress}
			surfaceStyle={[styles.row, style]}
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
	stacked: { flexDirection: 'column', alignItems: 'flex-start', gap: SPACE.sm },
	words: { gap: 2 },
	fill: { flex: 1 },
})

export default Row
