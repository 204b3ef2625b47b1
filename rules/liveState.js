import { newLedger } from './emergency'

/** Raise it with each change of shape, and add the step to store/saved/migrations.js. */
export const LIVE_VERSION = 2

/** @returns {import('./shapes').LiveState} */
export const newLiveState = ({ now, zoneName }) => ({
	rev: 0,
	ack: 0,
	at: now,
	zoneName,
	serial: 0,
	accessId: null,
	blocks: [],
	schedules: [],
	setups: [],
	unsaved: [],
	trip: null,
	strikes: [],
	emergency: newLedger(now),
	prefs: { theme: 'SYSTEM', onboarded: false, denyAppRemoval: true, automaticClock: true },
	recovery: null,
	erasing: false,
})
