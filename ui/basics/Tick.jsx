import { StyleSheet, View } from 'react-native'

import { CORNER } from '../../theme/metrics'
import { useTheme } from '../../theme/useTheme'

import Icon from './Icon'

/** The mark of a radio (`round`) or a check box, so that colour is not the only sign of a choice. */
const Tick = ({ checked, round, dimmed }) => {
	const { colors } = useTheme()
	const fill = colors.fill[dimmed ? 'soft' : 'accent']
	const surface = checked ? { backgroundColor: fill, borderColor: fill } : { borderColor: colors.fill.soft }
	return (
		<View style={[styles.tick, round && CORNER.round, surface]}>
			{checked && <Icon name="check" size={12} tone="onFill" />}
		</View>
	)
}

const styles = StyleSheet.create({
	tick: { width: 24, height: 24, borderRadius: 7, borderWidth: 1.5, alignItems: 'center', justifyContent: 'center' },
})

export default Tick
