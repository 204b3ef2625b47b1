import { StatusBar, StyleSheet, View } from 'react-native'

import { BRAND, PALETTES } from '../../theme/palettes'
import Mark from '../../ui/basics/Mark'

/** The same picture as iOS's launch screen, so the hand-over cannot be seen. */
const Splash = () => (
	<View accessible role="progressbar" aria-label="Opening Physical Blocker" style={styles.splash}>
		<StatusBar barStyle="light-content" />
		<Mark size={100} color={PALETTES.dark.onFill} />
	</View>
)

const styles = StyleSheet.create({
	splash: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: BRAND },
})

export default Splash
