import { newLedger } from './emergency'

/**
 * Everything but past sessions. It stays small at any age, because each change stores all of it.
 *
 * - `at`, `zone`: the moment up to which time has been replayed.
 * - `rev`, `ack`: the plan's revision, and the last journal entry replayed.
 * - `grant`: names the present Screen Time grant, or null without one. Apps chosen under another grant are void.
 * - `outbox`: closed sessions that history has not yet stored.
 * - `draft`: a QR set-up that is waiting for its printed code.
 * - `erasing`: Delete all data has begun, and has history and secrets still to remove.
 */
export const newLiveState = ({ now, zoneName }) => ({
	rev: 0,
	ack: 0,
	at: now,
	zone: zoneName,
	serial: 0,
	grant: null,
	blocks: [],
	schedules: [],
	outbox: [],
	draft: null,
	emergency: newLedger(now),
	prefs: { theme: 'SYSTEM', onboarded: false, denyAppRemoval: true, automaticClock: true },
	alerts: [],
	erasing: false,
})

/** For use on a draft of the state. */
export const nextSerial = (state) => {
	state.serial += 1
	return state.serial
}

const isList = (value, isItem) => Array.isArray(value) && value.every(isItem)
const isText = (value) => typeof value === 'string'

const isBlock = (block) =>
	[block?.id, block?.name, block?.method, block?.holds?.side].every(isText) &&
	(isText(block.keyHash) || [block.placeLat, block.placeLng, block.radiusM].every(Number.isFinite)) &&
	(block.session === null || Number.isInteger(block.session?.startedAt))

const isSchedule = (schedule) =>
	isText(schedule?.blockId) &&
	isList(schedule.weekdays, Number.isInteger) &&
	[schedule.startMin, schedule.endMin].every(Number.isInteger)

/** Whether stored JSON has the shape that the rules rely on. */
export const isLiveState = (state) =>
	[state?.rev, state?.ack, state?.at, state?.serial, state?.emergency?.firstStart].every(Number.isInteger) &&
	[state.zone, state.prefs?.theme].every(isText) &&
	Boolean(state.emergency.used) &&
	isList(state.blocks, isBlock) &&
	isList(state.schedules, isSchedule) &&
	isList(state.outbox, (item) => Number.isInteger(item?.startedAt)) &&
	isList(state.alerts, isText)
