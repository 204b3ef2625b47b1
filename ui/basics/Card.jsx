import { StyleSheet } from 'react-native'

import { CORNER, SPACE } from '../../theme/metrics'
import { useTheme } from '../../theme/useTheme'

import Stack from './Stack'

/** A `Stack` on the card colour. A `tone` outlines it, for the one card that matters most. */
const Card = ({ tone, style, ...rest }) => {
	const { colors } = useTheme()
	const surface = { backgroundColor: colors.card, borderColor: tone ? colors.fill[tone] : colors.card }
	return <Stack style={[styles.card, surface, style]} {...rest} />
}

const BORDER = 1.5

const styles = StyleSheet.create({ card: { ...CORNER.card, borderWidth: BORDER, padding: SPACE.lg - BORDER } })

export default Card
