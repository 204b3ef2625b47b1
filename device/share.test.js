import { fileURLToPath } from 'node:url'
import { NativeModules } from 'react-native'

import { shareFile } from './share'

const open = jest.fn()
NativeModules.RNShare = { getConstants: () => ({}), open }

const file = { path: '/Caches/outgoing/1/Café #1? 100% key.png', type: 'image/png' }

test('hands iOS a URL that leads back to the file, whatever its name', async () => {
	open.mockResolvedValue({ success: true, message: 'com.apple.UIKit.activity.Print' })

	expect(await shareFile(file)).toBe(true)
	const [url] = open.mock.lastCall[0].urls
	expect(url).toMatch(/^[!-~]+$/)
	expect(fileURLToPath(url)).toBe(file.path)
})

test('dismissing the sheet is no error', async () => {
	open.mockResolvedValue({ success: false, message: '' })

	expect(await shareFile(file)).toBe(false)
})

test('a failed activity is reported in words', async () => {
	open.mockRejectedValue(new Error('activityError'))

	await expect(shareFile(file)).rejects.toThrow('could not be shared')
})
