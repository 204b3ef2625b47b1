import { useEffect, useState } from 'react'
import { StyleSheet } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'
import { Provider } from 'react-redux'

import LaunchGate from './screens/launch/LaunchGate'
import RootGuard from './screens/launch/RootGuard'
import RootStack from './screens/RootStack'
import { createAppStore } from './store/createAppStore'
import { launch } from './store/launch'
import TapCover from './ui/TapCover'

const App = () => {
	const [store] = useState(createAppStore)

	useEffect(() => {
		store.dispatch(launch())
	}, [store])

	return (
		<GestureHandlerRootView style={styles.root}>
			<Provider store={store}>
				<SafeAreaProvider initialMetrics={initialWindowMetrics}>
					<RootGuard>
						<LaunchGate>
							<RootStack />
						</LaunchGate>
					</RootGuard>
				</SafeAreaProvider>
			</Provider>
			<TapCover />
		</GestureHandlerRootView>
	)
}

const styles = StyleSheet.create({ root: { flex: 1 } })

export default App
