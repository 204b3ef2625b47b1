import { act, screen } from '@testing-library/react-native'

import { startApp } from '../testing/startApp'

import { showToast } from './toast'

/** react-native-screens' overlay shuts VoiceOver out of all else unless it is told not to. */
const isModal = ({ type, props }) =>
	type === 'Modal' || (type === 'RNSFullWindowOverlay' && props.accessibilityContainerViewIsModal !== false)

test('a toast leaves the screen to VoiceOver', async () => {
	await startApp()
	await act(async () => showToast('Saved'))
	expect(screen.getByText('Saved')).toBeOnTheScreen()
	expect(screen.container.queryAll(isModal).map(({ type }) => type)).toEqual([])
})
