import { NativeModules } from 'react-native'

import { clearTempFiles, createTempFile } from './files'

let disk
const native = {
	getConstants: () => ({ CacheDir: '/Caches' }),
	addListener: () => {},
	removeListeners: () => {},
	writeFile: jest.fn(async (path, encoding, data, transform, append) => {
		// React Native drops a byte-order mark at the start of a string.
		const bytes = Buffer.from(data.replace(/^\uFEFF/, ''), encoding)
		disk.set(path, append && disk.has(path) ? Buffer.concat([disk.get(path), bytes]) : bytes)
		return bytes.length
	}),
	stat: (path, reply) => (disk.has(path) ? reply(null, { size: `${disk.get(path).length}` }) : reply('failed to stat')),
	unlink: (folder, reply) => {
		for (const path of disk.keys()) if (path.startsWith(`${folder}/`)) disk.delete(path)
		reply(null)
	},
}
NativeModules.ReactNativeBlobUtil = native

beforeEach(() => {
	disk = new Map([['/Caches/not-ours', Buffer.from('x')]])
})

test('appended text arrives as UTF-8 with its byte-order mark', async () => {
	const file = await createTempFile('sessions.csv')
	await file.append('\uFEFFname\r\n')
	await file.append('Café 📚\r\n')

	expect(disk.get(file.path)).toEqual(Buffer.from('\uFEFFname\r\nCafé 📚\r\n'))
})

test('base64 arrives as bytes', async () => {
	const file = await createTempFile('key.png')
	await file.appendBase64('iVBORw==')

	expect([...disk.get(file.path)]).toEqual([0x89, 0x50, 0x4e, 0x47])
})

test('a slash in a name makes no folder', async () => {
	const { path } = await createTempFile('Work/Study key.png')

	expect(path).toMatch(/^\/Caches\/outgoing\/[\d-]+\/Work-Study key\.png$/)
})

test('files of one name are apart, and clearing removes only ours', async () => {
	const [first, second] = [await createTempFile('a.csv'), await createTempFile('a.csv')]
	await first.append('1')
	await second.append('2')
	await first.remove()
	expect([...disk.keys()]).toEqual(['/Caches/not-ours', second.path])

	await clearTempFiles()
	expect([...disk.keys()]).toEqual(['/Caches/not-ours'])
})

test.each([
	['*** -[NSConcreteFileHandle writeData:]: No space left on device', 'diskFull'],
	["Failed to create parent directory of '/a'; error: Error Domain=NSCocoaErrorDomain Code=640", 'diskFull'],
	["File '/a' does not exist and could not be created", undefined],
])('"%s" has code %s', async (message, code) => {
	const file = await createTempFile('a.csv')
	native.writeFile.mockRejectedValueOnce(new Error(message))

	await expect(file.append('1')).rejects.toMatchObject({ code, cause: { message } })
})

test('a write that is reported but did not happen fails', async () => {
	const file = await createTempFile('a.csv')
	await file.append('1')
	native.writeFile.mockResolvedValueOnce(1)

	await expect(file.append('2')).rejects.toThrow('could not be written')
})

test('a file purged between two appends fails', async () => {
	const file = await createTempFile('a.csv')
	await file.append('1')
	disk.delete(file.path)

	await expect(file.append('2')).rejects.toThrow('could not be written')
})
