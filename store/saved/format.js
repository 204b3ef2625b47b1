import { createMigrate } from 'redux-persist'

import { isLiveState } from '../../rules/liveState'
import { FORMAT_VERSION } from '../../rules/enforcer/plan'

/** Steps from each earlier format, keyed by the version that they lead to. */
const migrate = createMigrate({})

/**
 * Opens one copy of the live state.
 *
 * @param {string|null} text - As stored.
 * @param {function} parse - Gives `{ version, read }`, where `read()` gives the state. Either may throw.
 * @returns {Promise<object>} `{ status: 'ok' | 'missing' | 'damaged' | 'newer', state }`
 */
export const openCopy = async (text, parse) => {
	if (text === null) {
		return { status: 'missing' }
	}
	try {
		const { version, read } = await parse(text)
		if (version > FORMAT_VERSION) {
			return { status: 'newer' }
		}
		const state = await migrate({ ...read(), _persist: { version } }, FORMAT_VERSION)
		delete state._persist
		return version >= 1 && isLiveState(state) ? { status: 'ok', state } : { status: 'damaged' }
	} catch {
		return { status: 'damaged' }
	}
}
