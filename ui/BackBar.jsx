import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { COLUMN } from '../theme/metrics'
import { useTheme } from '../theme/useTheme'

import IconButton from './basics/IconButton'

/** The stack's header. iOS's own names its back button after the previous screen, and the page has the title. */
const BackBar = ({ onBack }) => {
	const { colors } = useTheme()
	const { top } = useSafeAreaInsets()
	return (
		<View style={{ paddingTop: top, backgroundColor: colors.page }}>
			<View style={styles.bar}>
				<IconButton icon="chevron-left" label="Back" onPress={onBack} />
			</View>
		</View>
	)
}

const styles = StyleSheet.create({
	bar: { ...COLUMN, height: 60, flexDirection: 'row', alignItems: 'center', paddingTop: 8 },
})

export default BackBar
