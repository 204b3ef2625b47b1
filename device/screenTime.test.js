import { NativeModules } from 'react-native'

import { countSelections, presentPicker, requestAuthorization } from './screenTime'

const native = { requestAuthorization: jest.fn(), presentPicker: jest.fn(), countSelections: jest.fn() }
NativeModules.BlockerModule = native

test("declining is an answer, and any other failure keeps iOS's reason", async () => {
	native.requestAuthorization.mockResolvedValueOnce('denied').mockRejectedValueOnce(new Error('Set a passcode'))

	expect(await requestAuthorization()).toBe('denied')
	await expect(requestAuthorization()).rejects.toThrow('Set a passcode')
})

test('the picker opens without a selection, and cancelling gives null', async () => {
	native.presentPicker.mockResolvedValueOnce(undefined).mockResolvedValueOnce('new')

	expect(await presentPicker(null)).toBeNull()
	expect(await presentPicker('old')).toBe('new')
	expect(native.presentPicker.mock.calls).toEqual([[''], ['old']])
})

test('selections are counted together', async () => {
	native.countSelections.mockResolvedValue('{"apps":3,"categories":1,"websites":0}')

	expect(await countSelections(['{"a":1}', 'b'])).toEqual({ apps: 3, categories: 1, websites: 0 })
	expect(JSON.parse(native.countSelections.mock.lastCall[0])).toEqual(['{"a":1}', 'b'])
})
