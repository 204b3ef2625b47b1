import { AppState, Linking } from 'react-native'

import { failWith } from './parts/failure'

// "inactive" is what iOS says under its NFC sheet, permission prompts, Control Centre and the app switcher.
const inForeground = (state) => state !== 'background'
const uncovered = (state) => inForeground(state) && state !== 'inactive'

const onChangeOf = (holds) => (listener) => {
	let was = holds(AppState.currentState)
	const subscription = AppState.addEventListener('change', (state) => {
		if (holds(state) === was) return
		was = !was
		listener(was)
	})
	return () => subscription.remove()
}

export const isForeground = () => inForeground(AppState.currentState)

export const onForegroundChange = onChangeOf(inForeground)

/** In the foreground, with nothing of iOS's over the app. */
export const isActive = () => uncovered(AppState.currentState)

export const onActiveChange = onChangeOf(uncovered)

export const openSettings = () =>
	Linking.openSettings().catch(failWith('Settings did not open. Open it from the Home Screen.'))
