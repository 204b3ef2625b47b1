import { StyleSheet, View } from 'react-native'
import Animated, { cubicBezier, useReducedMotion } from 'react-native-reanimated'

import { useLargeText } from '../hooks/useLargeText'
import { SPACE, TARGET } from '../theme/metrics'
import { useTheme } from '../theme/useTheme'

import Icon from './basics/Icon'
import Press from './basics/Press'
import Text from './basics/Text'
import RadioGroup from './RadioGroup'

const SLIDE_MS = 320
const SLIDE_CURVE = cubicBezier(0.4, 0, 0.2, 1)

/**
 * Two to four short radios on one track, with a thumb that slides to the chosen one. Large text stacks them.
 *
 * @param {{ value: any, title: string, icon?: string }[]} props.options
 */
const Segments = ({ label, options, value, onChange }) => {
	const { colors } = useTheme()
	const stacked = useLargeText()
	const transitionDuration = useReducedMotion() ? 0 : SLIDE_MS
	const chosen = options.findIndex((option) => option.value === value)
	const [start, length] = [`${(100 * chosen) / options.length}%`, `${100 / options.length}%`]
	const place = stacked
		? { left: 0, width: '100%', top: start, height: length }
		: { top: 0, height: '100%', left: start, width: length }

	const renderOption = (option, index) => {
		const tone = index === chosen ? 'onFill' : 'main'
		return (
			<Press
				key={option.title}
				role="radio"
				aria-label={option.title}
				aria-checked={index === chosen}
				onPress={() => onChange(option.value)}
				style={!stacked && styles.share}
				surfaceStyle={styles.option}
			>
				{option.icon && <Icon name={option.icon} size={14} tone={tone} grows={stacked} />}
				<Text variant="detail" tone={tone} numberOfLines={1} adjustsFontSizeToFit>
					{option.title}
				</Text>
			</Press>
		)
	}

	return (
		<View style={[styles.track, { backgroundColor: colors.card, borderColor: colors.border }]}>
			<RadioGroup label={label} row={!stacked} gap={null}>
				{chosen >= 0 && (
					<Animated.View
						style={[
							styles.slot,
							place,
							{
								transitionProperty: stacked ? 'top' : 'left',
								transitionDuration,
								transitionTimingFunction: SLIDE_CURVE,
							},
						]}
					>
						<View style={[styles.thumb, { backgroundColor: colors.fill.accent }]} />
					</Animated.View>
				)}
				{options.map(renderOption)}
			</RadioGroup>
		</View>
	)
}

const styles = StyleSheet.create({
	track: { borderRadius: TARGET / 2 + 1, borderWidth: 1 },
	slot: { position: 'absolute' },
	thumb: { position: 'absolute', inset: 2, borderRadius: TARGET / 2 - 2 },
	share: { flex: 1 },
	option: { flexDirection: 'row', alignItems: 'center', gap: 6, padding: SPACE.sm },
})

export default Segments
