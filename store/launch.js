import { setTimer } from '../device/clock'
import { onEnforcerChange } from '../device/enforcer'
import { clearTempFiles } from '../device/files'
import { isForeground, onForegroundChange } from '../device/lifecycle'
import { nextChangeAt } from '../rules/replay/nextChange'
import { keepHouse } from './housekeeping'
import { openLiveState } from './saved/openLiveState'
import { sweepSecrets } from './secrets'
import { launchChanged, proofDropped } from './slices'
import { askEnforcer, sync, transactFrom } from './transact'
import { unattended } from './unattended'

const sweepTempFiles = () => unattended('tempFiles', clearTempFiles)

const open = () => async (dispatch, getState, runtime) => {
	const report = await dispatch(askEnforcer({}))
	// Until the phone's first unlock, stored data looks gone.
	if (!report.protectedData) {
		throw new Error('Your data cannot be read until the phone has been unlocked.')
	}
	const state = await openLiveState(runtime.backup, report)
	if (!state) {
		dispatch(launchChanged({ status: 'newer' }))
		return
	}
	runtime.opened = state
	const first = dispatch(transactFrom(state, (same) => same))
	// With the state on screen keys can be tried, so a plan that could not be written is no reason to stay shut.
	await first.catch((error) => (getState().live ? dispatch(unattended('sync', () => first)) : Promise.reject(error)))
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
		if (getState().failures.storage) {
			dispatch(keepHouse())
		}
		return
	}
	try {
		await runtime.inOrder(() => getState().live || dispatch(open()))
	} catch (error) {
		dispatch(launchChanged({ status: 'failed', message: error.message }))
	}
}

const listen = () => (dispatch, getState, runtime) => {
	let cancelTimer = null
	const setNextTimer = () => {
		cancelTimer?.()
		const { live, phone } = getState()
		cancelTimer = isForeground() ? setTimer(nextChangeAt(live, phone.zone) - live.at, () => dispatch(refresh())) : null
	}
	runtime.afterWaking = setNextTimer
	onEnforcerChange(() => dispatch(refresh()))
	onForegroundChange(() => {
		if (isForeground()) {
			dispatch(refresh())
		} else {
			cancelTimer?.()
			dispatch(proofDropped())
		}
	})
}

/** Starts the app, or tries again whatever has failed. */
export const launch = () => (dispatch, getState, runtime) => {
	if (!runtime.afterWaking) {
		dispatch(listen())
	}
	const { failures } = getState()
	// Not at every refresh: one can come while a temporary file is being shared.
	if (failures.tempFiles) {
		dispatch(sweepTempFiles())
	}
	if (failures.keychain) {
		dispatch(sweepSecrets())
	}
	return dispatch(refresh())
}
