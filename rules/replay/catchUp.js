import { produce } from 'immer'

import { withAlert } from '../alerts'
import { hasApps } from '../blocks/state'
import { followClock } from '../emergency'
import { NO_HOLDS, seeSide } from '../enforcer/holds'
import { nextSerial } from '../liveState'
import { passTime } from './passTime'
import { setHolds } from './sessions'
import { weeklyWindows } from '../schedules/weeklyWindows'

/** Moves blocks through time on a draft. Each has its own position, since a crossing concerns only one. */
const timelineOf = (state, { schedules, at }, zones) => {
	const reached = new Map()
	const moveBlock = (block, to) => {
		const from = reached.get(block.id) ?? at
		passTime(state, block, { windows: weeklyWindows(schedules, block.id), zone: zones[state.zone], from, to })
		reached.set(block.id, to)
	}
	const moveAll = (to) => {
		state.blocks.filter(hasApps).forEach((block) => moveBlock(block, to))
		state.at = to
	}
	return { moveBlock, moveAll }
}

const loseAccess = (state, zone) => {
	for (const block of state.blocks.filter(hasApps)) {
		setHolds(state, block, NO_HOLDS, null, state.at, zone)
		block.appSelection = null
		state.alerts = withAlert(state.alerts, 'accessLost')
	}
	state.grant = null
}

const replay = (state, entry, { moveBlock, moveAll }, zones) => {
	if (entry.type === 'place') {
		const block = state.blocks.find(({ id }) => id === entry.blockId)
		if (block && hasApps(block)) {
			moveBlock(block, entry.at)
			const cause = entry.side === 'inside' ? 'RETURNED' : 'LOCATION'
			setHolds(state, block, seeSide(block.holds, entry.side, entry.at), cause, entry.at, zones[state.zone])
		}
		return
	}
	// Time ran as usual up to the wake-up before this one.
	moveAll(entry.after)
	if (entry.type === 'accessLost') {
		loseAccess(state, zones[state.zone])
	} else {
		state.zone = entry.zone
		moveAll(entry.at)
	}
}

/**
 * What should be true now: replays the enforcer's journal and the schedules' edges in time order. Replaying twice
 * changes nothing.
 *
 * @param {object} moment - See `momentOf`.
 */
export const catchUp = (before, { now, zoneName, zones, journal, access }) =>
	produce(before, (state) => {
		const timeline = timelineOf(state, before, zones)
		for (const entry of journal) {
			if (entry.seq > state.ack) {
				replay(state, entry, timeline, zones)
				state.ack = entry.seq
			}
		}
		// Data restored onto another phone has no journal to tell of the loss.
		if (state.grant !== null && (access === 'denied' || access === 'notAsked')) {
			loseAccess(state, zones[state.zone])
		}
		if (state.grant === null && access === 'granted') {
			state.grant = nextSerial(state)
		}
		state.zone = zoneName
		timeline.moveAll(now)
		state.emergency = followClock(before.emergency, now)
	})

/** The enforcer's report as the rules take it: `zone` is the present zone's table. */
export const momentOf = ({ now, zone, zones, journal, access, location }) => ({
	now,
	zoneName: zone,
	zone: zones[zone],
	zones,
	journal,
	access,
	location,
})
