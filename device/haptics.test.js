import { NativeModules } from 'react-native'

import { haptic } from './haptics'

const trigger = jest.fn()
NativeModules.RNHapticFeedback = { trigger }

test('each kind is a different feedback that the library knows', () => {
	const { HapticFeedbackTypes } = require('react-native-haptic-feedback')
	for (const kind of ['success', 'error', 'commit', 'tap']) haptic(kind)

	const known = trigger.mock.calls.map(([type]) => type).filter((type) => type in HapticFeedbackTypes)
	expect(new Set(known).size).toBe(4)
})
