import { NativeEventEmitter } from 'react-native'

import { NO_HOLDS } from '../rules/enforcer/holds'
import { nativeModule } from './nativeModule'

// See docs/enforcer.md for each call.

const withNulls = ({ rev = null, holds, ...rest }) => ({
	rev,
	holds: Object.fromEntries(Object.entries(holds).map(([id, fields]) => [id, { ...NO_HOLDS, ...fields }])),
	...rest,
})

/** Swift leaves out a field that is nil. */
export const wake = async ({ fix, since, zone } = {}) => {
	const text = await nativeModule().wake(JSON.stringify({ fix, since, zone }))
	const { remembered, position = null, ...report } = JSON.parse(text)
	return { ...report, remembered: remembered ? withNulls(remembered) : null, position }
}

/** The bridge turns Swift's nil into undefined. */
export const readPlan = async () => (await nativeModule().readPlan()) ?? null

export const writePlan = async (text) => JSON.parse(await nativeModule().writePlan(text))

export const onEnforcerChange = (listener) => {
	const subscription = new NativeEventEmitter(nativeModule()).addListener('enforcerChange', () => listener())
	return () => subscription.remove()
}
