import { configureStore } from '@reduxjs/toolkit'
import { act, renderHook } from '@testing-library/react-native'
import { Provider } from 'react-redux'

import { useAction } from './useAction'

const store = configureStore({ reducer: () => ({}) })
const wrapper = ({ children }) => <Provider store={store}>{children}</Provider>

test('a double tap runs the action once', async () => {
	const { result } = await renderHook(useAction, { wrapper })
	const save = jest.fn(async () => {})
	const outcomes = await act(() => Promise.all([result.current.run(save), result.current.run(save)]))
	expect(outcomes).toEqual([true, false])
	expect(save).toHaveBeenCalledTimes(1)
})

test('a failure is kept until the next try', async () => {
	const { result } = await renderHook(useAction, { wrapper })
	const error = new Error('The disk is full.')
	expect(await act(() => result.current.run(() => Promise.reject(error)))).toBe(false)
	expect(result.current).toMatchObject({ busy: false, error })

	await act(() => result.current.run(() => {}))
	expect(result.current.error).toBeNull()
})
