import { NativeEventEmitter } from 'react-native'

import { nativeModule } from './nativeModule'

// See docs/enforcer.md for each call.

export const wake = async ({ fix, since, zone } = {}) =>
	JSON.parse(await nativeModule().wake(JSON.stringify({ fix, since, zone })))

/** The bridge turns Swift's nil into undefined. */
export const readPlan = async () => (await nativeModule().readPlan()) ?? null

export const writePlan = async (text) => JSON.parse(await nativeModule().writePlan(text))

export const onEnforcerChange = (listener) => {
	const subscription = new NativeEventEmitter(nativeModule()).addListener('enforcerChange', () => listener())
	return () => subscription.remove()
}
