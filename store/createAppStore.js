import { combineSlices, configureStore } from '@reduxjs/toolkit'

import { keepHouse } from './housekeeping'
import { createBackup } from './saved/backup'
import { failuresSlice, launchSlice, liveSlice, phoneSlice, proofSlice } from './slices'

/** Runs tasks one at a time, in order. A failure goes to its own caller and holds up nothing. */
const createQueue = () => {
	let tail = Promise.resolve()
	return (task) => {
		const result = tail.then(task)
		tail = Promise.allSettled([result])
		return result
	}
}

/** Thunks get `runtime` as their third argument: what one run of the app holds besides state. */
export const createAppStore = () => {
	const runtime = {
		inOrder: createQueue(),
		// Slow storage must never hold up a key, so it has a queue of its own.
		inBackground: createQueue(),
		backup: createBackup(),
		/** The live state as this run found it, and as in the last plan written. */
		opened: null,
		sent: null,
		isBackupChecked: false,
		afterSending: () => store.dispatch(keepHouse()),
		afterWaking: null,
	}
	const store = configureStore({
		reducer: combineSlices(liveSlice, phoneSlice, launchSlice, proofSlice, failuresSlice),
		// The rules freeze what they return, and the state is stored as JSON at every change.
		middleware: (standard) =>
			standard({ thunk: { extraArgument: runtime }, immutableCheck: false, serializableCheck: false }),
	})
	return store
}
