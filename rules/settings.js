import { isBlocking } from './blocks/state'
import { newLiveState } from './liveState'
import { whileBlocking } from './Refusal'

const TAMPER_SWITCHES = ['denyAppRemoval', 'automaticClock']

const requireNothingBlocking = (state, action) => {
	const blocking = state.blocks.find(isBlocking)
	if (blocking) {
		throw whileBlocking(blocking, action)
	}
}

export const putPref = (state, name, value) => {
	if (TAMPER_SWITCHES.includes(name) && !value) {
		requireNothingBlocking(state, 'turn this off')
	}
	return { ...state, prefs: { ...state.prefs, [name]: value } }
}

export const requireErasable = (state) => requireNothingBlocking(state, 'delete all data')

/** As after a fresh install. The counters go on, so that no older copy or journal entry can pass for a newer one. */
export const startAfresh = (state, moment) => {
	requireErasable(state)
	return { ...newLiveState(moment), rev: state.rev, ack: state.ack, erasing: true }
}
