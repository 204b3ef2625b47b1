import { AppState, Linking } from 'react-native'

import { failWith } from './parts/failure'

// "inactive" is what iOS says under its NFC sheet, permission prompts and Control Centre.
const inForeground = (state) => state !== 'background'

export const isForeground = () => inForeground(AppState.currentState)

export const onForegroundChange = (listener) => {
	let was = isForeground()
	const subscription = AppState.addEventListener('change', (state) => {
		if (inForeground(state) === was) return
		was = !was
		listener(was)
	})
	return () => subscription.remove()
}

export const openSettings = () => Linking.openSettings().catch(failWith('Settings did not open. Open it yourself.'))
