import { concatBytes, utf8ToBytes } from '@noble/hashes/utils'
import { fromByteArray, toByteArray } from 'base64-js'

import { prompt } from './permissions'
import { call } from './process'
import { failure, state } from './state'

let made = 0

const requireSpace = () => {
	if (state.live.faults.diskFull) {
		throw failure('There is not enough space on this device. Free some up and try again.', 'diskFull')
	}
}

/** A file is the list of what was appended to it, and is joined only when it is shared. */
const piecesOf = (path) => {
	if (!(path in state.disk.tempFiles)) {
		throw failure(`There is no file at ${path}.`)
	}
	return state.disk.tempFiles[path]
}

export const createTempFile = (name) =>
	call(() => {
		requireSpace()
		made += 1
		const path = `/outgoing/${made}/${name.replaceAll('/', '-')}`
		const add = (piece) =>
			call(() => {
				requireSpace()
				piecesOf(path).push(piece)
			})
		state.disk.tempFiles[path] = []
		return {
			path,
			append: (text) => add({ text }),
			appendBase64: (base64) => add({ base64 }),
			remove: () =>
				call(() => {
					delete state.disk.tempFiles[path]
				}),
		}
	})

export const clearTempFiles = () =>
	call(() => {
		state.disk.tempFiles = {}
	})

const copyOf = (path, type) => {
	const pieces = piecesOf(path).map(({ text, base64 }) => (base64 ? toByteArray(base64) : utf8ToBytes(text ?? '')))
	return { name: path.split('/').at(-1), type, base64: fromByteArray(concatBytes(...pieces)) }
}

export const shareFile = ({ path, type }) =>
	call(() => {
		state.world.sharedFiles.push(copyOf(path, type))
		return !state.live.faults.shareDismissed
	})

export const saveToPhotos = (path) =>
	call(async () => {
		if ((await prompt('photos')) !== 'granted') {
			throw failure('Allow Physical Blocker to add to Photos in Settings.', 'denied')
		}
		state.disk.photos.push(copyOf(path, 'image/png'))
	})
