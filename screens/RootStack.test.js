import path from 'node:path'

import { screen } from '@testing-library/react-native'

import { Route } from '../routes'
import { startWithBlocks } from '../testing/keySteps'
import { press } from '../testing/startApp'

const loadedScreens = () => {
	const loaded = Object.keys(require.cache).map((file) => path.basename(file, '.jsx'))
	return Object.values(Route).filter((name) => loaded.includes(name))
}

// This comes first, since a module stays loaded for the rest of the file.
test('a screen’s code loads when it first opens', async () => {
	await startWithBlocks({})
	expect(loadedScreens()).toEqual([Route.TABS, Route.HOME])
	await press('Stats')
	expect(loadedScreens()).toEqual([Route.TABS, Route.HOME, Route.STATS])
})

test('only a drag from the edge goes back', async () => {
	await startWithBlocks({})
	await press('Edit')
	const editor = screen.container.queryAll(({ type }) => type === 'RNSScreen').at(-1)
	expect(editor.props).toMatchObject({ fullScreenSwipeEnabled: 'false' })
	expect(editor.props.gestureEnabled).not.toBe(false)
})
