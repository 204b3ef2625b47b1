import { bytesToHex, randomBytes } from '@noble/hashes/utils'

import { call } from './process'
import { failure, state } from './state'

const randomId = (bytes) => bytesToHex(randomBytes(bytes)).toUpperCase()

/** The tags that lie beside the phone. */
export const TAGS = [
	{ label: 'Blue sticker', read: () => '04A1B2C3D4E580' },
	{ label: 'Key fob', read: () => '04F7E6D5C4B381' },
	{ label: 'Security key', note: 'new id each tap', read: () => `27${randomId(6)}` },
	{ label: 'Bank card', note: 'random id', read: () => `08${randomId(3)}` },
]

const MESSAGES = {
	cancelled: 'The scan was cancelled.',
	timeout: 'No tag was found in time.',
	busy: 'The tag reader is busy.',
	lost: 'The tag moved away too soon.',
	failed: 'The tag could not be read.',
}

export const canReadTags = () => state.live.device === 'phone'

export const openReader = () => state.live.app?.reader ?? null

/** The reader stays open until it is answered, so leaving it alone is a reader that never answers. */
export const readTag = (prompt) =>
	call((app) => {
		if (!canReadTags()) {
			throw failure(MESSAGES.failed, 'failed')
		}
		if (app.reader !== null || state.live.faults.readerBusy) {
			throw failure(MESSAGES.busy, 'busy')
		}
		return new Promise((resolve, reject) => {
			app.reader = { prompt, resolve, reject }
		})
	})

const closeReader = () => {
	const reader = openReader()
	if (reader !== null) {
		state.live.app.reader = null
	}
	return reader
}

export const answerReader = (id) => closeReader()?.resolve(id)

export const failReader = (code) => closeReader()?.reject(failure(MESSAGES[code], code))

export const stopReading = () => call(() => failReader('cancelled'))
