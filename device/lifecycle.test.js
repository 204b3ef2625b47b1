import { AppState } from 'react-native'

import { isActive, isForeground, onActiveChange, onForegroundChange } from './lifecycle'

test.each([
	['active', true],
	['inactive', true],
	['unknown', true],
	['background', false],
])('%s is foreground: %s', (state, expected) => {
	AppState.currentState = state

	expect(isForeground()).toBe(expected)
})

test.each([
	['a system sheet', ['active', 'inactive', 'active'], []],
	['leaving and coming back', ['active', 'inactive', 'background', 'background', 'active'], [false, true]],
	['opening after a launch into the background', ['background', 'inactive', 'active'], [true]],
])('%s', (_, [first, ...later], expected) => {
	AppState.currentState = first
	const changes = []
	const stop = onForegroundChange((foreground) => changes.push(foreground))
	later.forEach(AppState.addEventListener.mock.lastCall[1])
	stop()

	expect(changes).toEqual(expected)
	expect(AppState.addEventListener.mock.results.at(-1).value.remove).toHaveBeenCalled()
})

test('the app stops being active as soon as the app switcher or a sheet of iOS’s covers it', () => {
	AppState.currentState = 'active'
	const changes = []
	onActiveChange((active) => changes.push([AppState.currentState, active, isActive()]))
	for (const state of ['inactive', 'background', 'active']) {
		AppState.currentState = state
		AppState.addEventListener.mock.lastCall[1](state)
	}

	expect(changes).toEqual([
		['inactive', false, false],
		['active', true, true],
	])
})
