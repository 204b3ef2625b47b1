import { setTimer } from '../device/clock'
import { onEnforcerChange } from '../device/enforcer'
import { clearTempFiles } from '../device/files'
import { isForeground, onForegroundChange } from '../device/lifecycle'
import { nextChangeAt } from '../rules/replay/nextChange'
import { openLiveState } from './saved/openLiveState'
import { saveInBackground } from './saved/saveInBackground'
import { sweepSecrets } from './secrets'
import { selectTrouble } from './selectors'
import { launchChanged, opened, proofsDropped, taskSucceeded, woke } from './slices'
import { askEnforcer, sync, transactInTurn } from './transact'
import { reportingTrouble } from './troubles'

const sweepTempFiles = () => reportingTrouble('tempFiles', clearTempFiles)

const open = () => async (dispatch, getState) => {
	const report = await dispatch(askEnforcer({}))
	// Until the phone's first unlock, stored data looks gone.
	if (!report.protectedData) {
		throw new Error('Your data cannot be read yet. Unlock your phone and try again.')
	}
	const found = await dispatch(openLiveState(report))
	if (!found) {
		dispatch(launchChanged({ status: 'newer' }))
		return
	}
	dispatch(opened(found))
	const first = dispatch(transactInTurn((same) => same))
	// With the state on screen keys can be tried, so a plan that could not be written is no reason to stay shut.
	await first.catch((error) =>
		getState().live ? dispatch(reportingTrouble('sync', () => first)) : Promise.reject(error),
	)
	dispatch(sweepTempFiles())
	dispatch(sweepSecrets())
}

/** Opens the stored data, or catches up if it is open. Nothing runs in the background: that is the enforcer's job. */
const refresh = () => async (dispatch, getState, runtime) => {
	if (!isForeground()) {
		return
	}
	if (getState().live) {
		await dispatch(sync())
		if (selectTrouble(getState(), 'storage') || selectTrouble(getState(), 'erase')) {
			dispatch(saveInBackground())
		}
		return
	}
	try {
		await runtime.inOrder(() => getState().live || dispatch(open()))
	} catch (error) {
		dispatch(launchChanged({ status: 'failed', message: error.message }))
	}
}

const LEFT = { type: 'appLeft' }

/** Middleware: saves what a new plan holds, and keeps one timer for the next change that time alone makes. */
export const afterEachWakeUp = ({ dispatch, getState }) => {
	let cancelTimer = null
	return (next) => (action) => {
		const result = next(action)
		if (action === LEFT || woke.match(action)) {
			cancelTimer?.()
			const { live, phone } = getState()
			const wait = live && isForeground() ? nextChangeAt(live, phone.zone) - live.at : null
			cancelTimer = wait && setTimer(wait, () => dispatch(refresh()))
		}
		if (woke.match(action) && action.payload.isStored) {
			dispatch(saveInBackground())
		}
		return result
	}
}

/** Starts the app. Call it once. */
export const launch = () => (dispatch) => {
	onEnforcerChange(() => dispatch(refresh()))
	onForegroundChange(() => {
		if (isForeground()) {
			dispatch(refresh())
		} else {
			dispatch(LEFT)
			dispatch(proofsDropped())
		}
	})
	return dispatch(refresh())
}

/** Tries again whatever has failed, the launch included. */
export const retry = () => (dispatch, getState) => {
	// Not at every refresh: one can come while a temporary file is being shared.
	if (selectTrouble(getState(), 'tempFiles')) {
		dispatch(sweepTempFiles())
	}
	if (selectTrouble(getState(), 'keychain')) {
		dispatch(sweepSecrets())
	}
	return dispatch(refresh())
}

/** For trouble that is over and cannot be tried again, such as a notification that was not shown. */
export const dismissTrouble = taskSucceeded
