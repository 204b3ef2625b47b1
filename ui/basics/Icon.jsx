import { FontAwesome6 } from '@react-native-vector-icons/fontawesome6/static'

import { DEFAULT_MAX_SCALE } from '../../theme/type'
import { useTheme } from '../../theme/useTheme'

/**
 * A solid Font Awesome glyph. It is hidden from screen readers, which would read it as part of a control's name.
 *
 * @param {boolean} [props.grows] Follows the phone's text size, for an icon in a line of text.
 */
const Icon = ({ name, size = 16, tone = 'main', grows = false, style }) => {
	const { colors } = useTheme()
	const color = tone === 'onFill' ? colors.onFill : colors.text[tone]
	return (
		<FontAwesome6
			aria-hidden
			iconStyle="solid"
			name={name}
			size={size}
			color={color}
			allowFontScaling={grows}
			maxFontSizeMultiplier={DEFAULT_MAX_SCALE}
			style={style}
		/>
	)
}

export default Icon
