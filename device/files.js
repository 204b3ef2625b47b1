// The package's index would also bring in its HTTP client.
import fs from 'react-native-blob-util/fs'

import { failure, failWith } from './parts/failure'
import { fileName } from './parts/fileName'

const BYTE_ORDER_MARK = '\uFEFF'
const BYTE_ORDER_MARK_BASE64 = '77u/'

// iOS's reason arrives only as text: ENOSPC from a write, NSFileWriteOutOfSpaceError from making the folder.
const NO_SPACE = /No space left|Code=(28|640)\b/

let made = 0

const tempFolder = () => `${fs.dirs.CacheDir}/outgoing`

const removeFolder = (folder) => fs.unlink(folder).catch(failWith('A temporary file could not be removed. Try again.'))

const writeFailure = (cause) =>
	NO_SPACE.test(cause.message)
		? failure('There is not enough free storage. Free some space, then try again.', { code: 'diskFull', cause })
		: failure('The file could not be written. Check that there is free storage, then try again.', { cause })

/** Each file has a folder of its own, so that two may have the same name. It exists from the first append. */
export const createTempFile = async (name) => {
	const folder = `${tempFolder()}/${Date.now()}-${++made}`
	const path = `${folder}/${fileName(name)}`
	let size = 0

	const write = async (data, encoding) => {
		try {
			const written = await fs.appendFile(path, data, encoding)
			size += written
			// The library reports success when it cannot open the file, and starts again if iOS has purged it.
			if ((await fs.stat(path)).size !== size) throw new Error('The file is shorter than what was written to it.')
		} catch (cause) {
			throw writeFailure(cause)
		}
	}

	const append = async (text) => {
		if (!text.startsWith(BYTE_ORDER_MARK)) return write(text, 'utf8')
		// React Native drops a leading mark from each string that it passes to iOS, so the mark crosses as bytes.
		await write(BYTE_ORDER_MARK_BASE64, 'base64')
		return append(text.slice(1))
	}

	return { path, append, appendBase64: (data) => write(data, 'base64'), remove: () => removeFolder(folder) }
}

export const clearTempFiles = () => removeFolder(tempFolder())
