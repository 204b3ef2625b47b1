import { createPersistoid, getStoredState, KEY_PREFIX } from 'redux-persist'

import storage from '../../device/storage'
import { FORMAT_VERSION } from '../../rules/enforcer/plan'
import { openCopy } from './format'
import { keepDamaged } from './keepDamaged'

const KEY = 'live'
const STORAGE_KEY = KEY_PREFIX + KEY
const PERSIST = { version: FORMAT_VERSION }

const parse = async (text) => {
	const state = await getStoredState({ key: KEY, storage: { getItem: async () => text } })
	return { version: state._persist.version, read: () => state }
}

/**
 * The copy of the live state in the app's own storage. It uses redux-persist's reader and writer without
 * `persistReducer`, which answers a failed or slow read by saving an empty state over the real one.
 */
export const createBackup = () => {
	let found = null
	let isCleared = false
	let failure = null
	const writer = createPersistoid({ key: KEY, storage, writeFailHandler: (error) => (failure = error) })

	/** What this run found at launch, as `openCopy` gives it. Rejects if storage cannot be read. */
	const read = async () => {
		if (!found) {
			const text = await storage.getItem(STORAGE_KEY)
			found = { text, ...(await openCopy(text, parse)) }
		}
		return found
	}

	/** Writes nothing until what was there has been read, and set aside if this run did not start from it or later. */
	const write = async (state, openedRev) => {
		if (!isCleared) {
			const { status, text, state: stored } = await read()
			if (status === 'newer') {
				throw new Error('Your history was saved by a newer version of the app. Update the app to add to it.')
			}
			if (status === 'damaged' || stored?.rev > openedRev) {
				await keepDamaged(STORAGE_KEY, text)
			}
			isCleared = true
		}
		// A fresh object makes the writer try again after a failure, though the state is the same.
		writer.update({ ...state, _persist: failure ? { ...PERSIST } : PERSIST })
		failure = null
		await writer.flush()
		if (failure) {
			throw failure
		}
	}

	/** For when the app's storage has been emptied on purpose. */
	const forget = () => {
		found = { status: 'missing' }
		isCleared = true
	}

	return { read, write, forget }
}
