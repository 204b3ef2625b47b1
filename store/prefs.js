import { dropAlert } from '../rules/alerts'
import { putPref, startAfresh } from '../rules/settings'
import { transact } from './transact'

/** `theme`, `denyAppRemoval` or `automaticClock`. */
export const setPref = (name, value) => transact((state) => putPref(state, name, value))

export const finishOnboarding = () => setPref('onboarded', true)

export const dismissAlert = (alert) => transact((state) => dropAlert(state, alert))

/** Resolves once the first try at removing history and secrets is over; one that is cut short is taken up again. */
export const eraseAll = () => async (dispatch, _getState, runtime) => {
	await dispatch(transact(startAfresh))
	await runtime.inBackground(() => {})
}
