import { call, write } from './process'
import { failure, state } from './state'

const request = (work) =>
	call((app) => {
		if (state.live.faults.keychain || state.live.faults.beforeFirstUnlock) {
			throw failure('The keychain is not available.')
		}
		return work(state.disk.keychain, app)
	})

export const writeSecret = (name, text) => request((items, app) => write(app, () => (items[name] = text)))

export const readSecret = (name) => request((items) => items[name] ?? null)

export const removeSecret = (name) => request((items, app) => write(app, () => delete items[name]))

export const listSecrets = () => request((items) => Object.keys(items))
