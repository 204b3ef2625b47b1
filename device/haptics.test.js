import { NativeModules } from 'react-native'

import { haptic } from './haptics'

const trigger = jest.fn()
NativeModules.RNHapticFeedback = { trigger }

test('each kind is the matching feedback, under a name that the library knows', () => {
	const { HapticFeedbackTypes } = require('react-native-haptic-feedback')
	for (const kind of ['success', 'error', 'commit', 'tap']) haptic(kind)

	const known = trigger.mock.calls.map(([type]) => type).filter((type) => type in HapticFeedbackTypes)
	expect(known).toEqual(['notificationSuccess', 'notificationError', 'impactMedium', 'selection'])
})
