import { Appearance, NativeModules } from 'react-native'

import { setAppScheme } from './appearance'

const setColorScheme = jest.fn()
NativeModules.Appearance = { setColorScheme, getColorScheme: () => 'dark', addListener() {}, removeListeners() {} }

test('null goes back to the scheme of the system', () => {
	setAppScheme('light')
	expect(Appearance.getColorScheme()).toBe('light')

	setAppScheme(null)
	expect(setColorScheme.mock.calls).toEqual([['light'], ['auto']])
	expect(Appearance.getColorScheme()).toBe('dark')
})
