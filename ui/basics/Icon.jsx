import { FontAwesome6 } from '@react-native-vector-icons/fontawesome6/static'

import { useTheme } from '../../theme/useTheme'

/** A solid Font Awesome glyph. It is hidden from screen readers, which would read it as part of a control's name. */
const Icon = ({ name, size = 16, tone = 'main', style }) => {
	const { colors } = useTheme()
	const color = tone === 'onFill' ? colors.onFill : colors.text[tone]
	return <FontAwesome6 aria-hidden iconStyle="solid" name={name} size={size} color={color} style={style} />
}

export default Icon
