import { isUtf8 } from 'node:buffer'

import { NativeModules } from 'react-native'

import { pickFile } from './filePicker'
import { clearTempFiles } from './files'

const INBOX = '/tmp/app-Inbox/My #1 café.csv'

let disk
const picker = { pick: jest.fn() }
const files = {
	getConstants: () => ({ CacheDir: '/Caches' }),
	addListener: () => {},
	removeListeners: () => {},
	mkdir: jest.fn(async (path) => disk.set(path, 'folder')),
	mv: (from, to, reply) => {
		if (!disk.has(from) || !disk.has(to.replace(/\/[^/]*$/, ''))) return reply('The file does not exist.', false)
		disk.set(to, disk.get(from)).delete(from)
		reply(null, true)
	},
	readFile: async (path) => {
		if (!disk.has(path)) throw new Error(`No such file '${path}'`)
		// NSString gives nil for bytes that are not UTF-8, and the library resolves with that.
		return isUtf8(disk.get(path)) ? disk.get(path).toString() : undefined
	},
	unlink: (path, reply) => {
		for (const each of disk.keys()) if (`${each}/`.startsWith(`${path}/`)) disk.delete(each)
		reply(null)
	},
}
Object.assign(NativeModules, { ReactNativeBlobUtil: files, RNDocumentPicker: picker })

const offer = (bytes, more) => {
	disk = new Map([[INBOX, bytes]])
	const uri = 'file:///tmp/app-Inbox/My%20%231%20caf%C3%A9.csv'
	picker.pick.mockResolvedValueOnce([{ uri, name: 'My #1 café.csv', size: bytes.length, error: null, ...more }])
}

test.each([
	['by itself', (file) => file.remove()],
	['with the other temporary files', clearTempFiles],
])('a copy is read as text, and removed %s', async (_, remove) => {
	offer(Buffer.from('Café'))
	const file = await pickFile()

	expect(picker.pick).toHaveBeenLastCalledWith(expect.objectContaining({ mode: 'import', type: ['public.text'] }))
	expect([file.name, file.size, await file.readText()]).toEqual(['My #1 café.csv', 5, 'Café'])
	await remove(file)
	expect(disk.size).toBe(0)
	await expect(file.readText()).rejects.toThrow('could not be opened')
})

test('bytes that are not UTF-8 give no text', async () => {
	offer(Buffer.from('Café', 'latin1'))

	expect(await (await pickFile()).readText()).toBeNull()
})

test('cancelling gives null, and any other refusal is an error', async () => {
	picker.pick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' }).mockRejectedValueOnce({ code: 'NULL_PRESENTER' })

	expect(await pickFile()).toBeNull()
	await expect(pickFile()).rejects.toMatchObject({ cause: { code: 'NULL_PRESENTER' } })
})

test('a copy that iOS cannot describe, or that cannot be moved, is an error and is removed', async () => {
	offer(Buffer.from('a'), { name: null, size: null, error: 'The file could not be opened.' })
	await expect(pickFile()).rejects.toThrow('Choose it again')
	expect(disk.size).toBe(0)

	offer(Buffer.from('a'))
	files.mkdir.mockRejectedValueOnce(new Error('Error creating folder'))
	await expect(pickFile()).rejects.toMatchObject({ cause: { message: 'Error creating folder' } })
	expect(disk.size).toBe(0)
})
