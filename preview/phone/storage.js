import { utf8ToBytes } from '@noble/hashes/utils'

import { after } from './clock'
import { call, write } from './process'
import { failure, state } from './state'

// eslint-disable-next-line no-control-regex
const sizeOf = (text) => (/[^\x00-\x7f]/.test(text) ? utf8ToBytes(text).length : text.length)

/** A slow call is answered when the phone's clock has moved on by the delay. */
const request = (work) =>
	call((app) => {
		const { storageDelay } = state.live.faults
		return storageDelay ? new Promise((resolve) => after(storageDelay, resolve, app)).then(() => work(app)) : work(app)
	})

/** Before the phone's first unlock, everything looks gone. */
const visibleItems = () => {
	if (state.live.faults.storageReads) {
		throw failure('Storage could not be read.')
	}
	return state.live.faults.beforeFirstUnlock ? {} : state.disk.asyncStorage
}

const get = (key) => {
	const value = visibleItems()[key] ?? null
	state.live.counts.bytesRead += sizeOf(value ?? '')
	return value
}

const requireWritable = () => {
	if (state.live.faults.storageWrites || state.live.faults.beforeFirstUnlock) {
		throw failure('Storage could not be written.')
	}
}

const set = (app, key, value) => {
	requireWritable()
	if (typeof value !== 'string') {
		throw failure(`Storage takes only strings, and ${key} is not one.`)
	}
	if (state.live.faults.diskFull) {
		throw failure('There is not enough space on this device.')
	}
	write(app, () => {
		state.disk.asyncStorage[key] = value
		state.live.counts.bytesWritten += sizeOf(value)
	})
}

const remove = (app, key) => {
	requireWritable()
	write(app, () => delete state.disk.asyncStorage[key])
}

/** iOS keeps each large value in a file of its own, so a kill can fall between the keys of one call. */
export const storage = {
	getItem: (key) => request(() => get(key)),
	setItem: (key, value) => request((app) => set(app, key, value)),
	removeItem: (key) => request((app) => remove(app, key)),
	getMany: (keys) => request(() => Object.fromEntries(keys.map((key) => [key, get(key)]))),
	setMany: (items) => request((app) => Object.entries(items).forEach(([key, value]) => set(app, key, value))),
	removeMany: (keys) => request((app) => keys.forEach((key) => remove(app, key))),
	getAllKeys: () => request(() => Object.keys(visibleItems())),
}
