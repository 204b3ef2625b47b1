import { findBlock, hasApps, withBlock } from '../blocks/state'
import { followClock } from '../emergency'
import { afterSetBack } from '../enforcer/holds'
import { awaitingPosition, restingHolds } from '../places/watching'
import { localTime } from '../time/zone'
import { noteNewWindows } from './oddSpans'
import { passTime } from './passTime'
import { advanceBlock, setHolds } from './sessions'
import { beginTrip, endTrip, inferFrom, isPutRight, noteAct, putRight, skip } from './wrongClock'

// A replay is `{ state, reached }`. A crossing takes only its own block past `state.at`, and `reached` says how far.

const eachBlock = (state, change) => state.blocks.reduce(change, state)

const moveBlock = ({ state, reached }, blockId, to, zone) => {
	const from = reached[blockId] ?? state.at
	const start = inferFrom(state, blockId, from, to)
	const skipped = start > from ? advanceBlock(state, findBlock(state, blockId), { now: start, zone }) : state
	return passTime(skipped, blockId, { zone, from: start, to })
}

/** Time passes, except for `unlived` seconds by which the clock is known to have been set forward. */
const moveAll = ({ state: before, reached }, to, zone, unlived = 0) => {
	const { at } = before
	const isLived = before.blocks.every(({ id }) => inferFrom(before, id, at, to) === at)
	const state = eachBlock(before, (next, { id }) => moveBlock({ state: next, reached }, id, to, zone))
	const moved = skip({ ...state, at: to }, isLived ? unlived : to - at)
	return { state: to >= moved.trip?.to ? endTrip(moved) : moved, reached: {} }
}

/** The clock reads `now`, however it got there. `moved` is how much of that is known to have been set by hand. */
const readClock = ({ state: before, reached }, { now, zone, moved }) => {
	let state = before
	if (moved < 0) {
		const local = localTime(zone, now)
		state = eachBlock(state, (next, { id, holds }) =>
			withBlock(next, id, { holds: afterSetBack(holds, -moved, local) }),
		)
	}
	if (now < state.at) {
		return moveAll({ state: { ...beginTrip(state, { now, zone }), at: now }, reached: {} }, now, zone)
	}
	if (isPutRight(state, now, moved)) {
		return moveAll({ state: putRight(state, zone), reached: {} }, now, zone)
	}
	return moveAll({ state, reached }, now, zone, Math.max(0, moved))
}

const loseAccess = (state, moment) => ({
	...eachBlock(state, (next, block) =>
		hasApps(block)
			? withBlock(setHolds(next, block.id, restingHolds(block), null, moment), block.id, { appSelection: null })
			: next,
	),
	accessId: null,
})

/** Time ran as usual up to the wake-up before the one that made the entry. */
const upTo = (replay, { after }, zone) => (after > replay.state.at ? moveAll(replay, after, zone) : replay)

/** A running window goes on into a new zone's that is under way, even if the change is noticed only after its end. */
const extendWindows = (state, zone) =>
	eachBlock(state, (next, block) =>
		block.holds.windowEnd === null ? next : advanceBlock(next, block, { now: state.at, zone }),
	)

const inZone = (state, zoneName) =>
	zoneName === state.zoneName
		? state
		: eachBlock({ ...state, zoneName }, (next, { id }) => noteNewWindows(next, id, state.at))

/** What each type of journal entry does. `zone` is the table of the zone that the replay is in. */
const ENTRIES = {
	place: (before, { blockId, at, side }, zone) => {
		if (!findBlock(before.state, blockId)?.appSelection) {
			return before
		}
		// During a trip, any reading of the clock may be the one that puts it right.
		const replay = before.state.trip ? readClock(before, { now: at, zone, moved: 0 }) : before
		const moved = moveBlock(replay, blockId, at, zone)
		const crossed = advanceBlock(moved, findBlock(moved, blockId), { now: at, zone, side })
		const isCrossing = side !== findBlock(moved, blockId).holds.side
		return {
			state: isCrossing ? noteAct(crossed, blockId, at) : crossed,
			reached: { ...replay.reached, [blockId]: at },
		}
	},
	// Nobody knows when a zone changed, so the time since the last wake-up counts as the new zone's, as in the enforcer.
	clock: (before, entry, zone, zones) => {
		const { state, reached } = upTo(before, entry, zone)
		const moved = entry.moved ?? Math.min(0, entry.at - entry.after)
		const landed = moved >= 0 ? extendWindows(state, zones[entry.zone]) : state
		return readClock({ state: inZone(landed, entry.zone), reached }, { now: entry.at, zone: zones[entry.zone], moved })
	},
	accessLost: (before, entry, zone) => {
		const { state, reached } = upTo(before, entry, zone)
		return { state: loseAccess(state, { now: entry.after, zone }), reached }
	},
}

const replayJournal = (before, { journal, zones }) => {
	const entries = journal.filter(({ seq }) => seq > before.ack)
	return entries
		.filter(({ type }) => type in ENTRIES)
		.reduce((replay, entry) => ENTRIES[entry.type](replay, entry, zones[replay.state.zoneName], zones), {
			state: { ...before, ack: entries.at(-1)?.seq ?? before.ack },
			reached: {},
		})
}

const followAccess = (state, { access, zones }) => {
	// Data restored onto another phone has no journal to tell of the loss.
	if (state.accessId !== null && (access === 'denied' || access === 'notAsked')) {
		return loseAccess(state, { now: state.at, zone: zones[state.zoneName] })
	}
	const serial = state.serial + 1
	return state.accessId === null && access === 'granted' ? { ...state, serial, accessId: serial } : state
}

/**
 * What should be true now: replays the enforcer's journal and the schedules' edges in time order. Replaying twice
 * changes nothing.
 *
 * @param {object} moment - See `momentOf`.
 */
export const catchUp = (before, moment) => {
	const { now, zone, zoneName } = moment
	const replay = replayJournal(before, moment)
	const present = inZone(followAccess(replay.state, moment), zoneName)
	const { state } = readClock({ ...replay, state: present }, { now, zone, moved: 0 })
	return { ...awaitingPosition(state, moment), emergency: followClock(state.emergency, now) }
}

/** What the phone says of the present, as the rules take it. `zone` is the present zone's table. */
export const momentOf = ({ now, zone, zones, journal, access, location }) => ({
	now,
	zoneName: zone,
	zone: zones[zone],
	zones,
	journal,
	access,
	location,
})
