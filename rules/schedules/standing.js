import { findBlock, hasApps, isPaused } from '../blocks/state'
import { covers, lastCame, nextComes, stretchAt } from '../enforcer/windows'
import { instantOf, localTime } from '../time/zone'
import { isPartOfRunning } from './edit'
import { ENDED, forecastOf } from './forecast'
import { ownStarts, ownWindows, weekOfBlock } from './weeklyWindows'

const latestOf = (starts, local) => Math.max(...starts.map((start) => lastCame(start, local)))

/** The holds do not say which schedule is waiting for the key, so it is taken to be the last that started. */
const isWaitingForKey = (state, schedule, { id, holds }, { local, zone }) => {
	const began = latestOf(ownStarts(schedule), local)
	const isLast = began === latestOf(weekOfBlock(state.schedules, id).starts, local)
	return holds.untilKey && isLast && instantOf(zone, began) >= schedule.savedAt
}

const isRunning = (state, schedule, block, moment) =>
	schedule.kind === 'UNTIL_KEY'
		? isWaitingForKey(state, schedule, block, moment)
		: block.holds.running.length > 0 && isPartOfRunning(schedule, block)

/** Whether the schedule would block before the end of the present release, but for that release. */
const isLetOff = (schedule, { released }, local) => {
	const end = Math.max(...released.filter((stretch) => covers(stretch, local)).map((stretch) => stretch[1]))
	const wantsAt = stretchAt(ownWindows(schedule), local) ? local : nextComes(ownStarts(schedule), local)
	return wantsAt < end
}

/**
 * Whether a schedule is blocking, or kept from it: `{ kind, until }`, or null if it is off or simply waiting for its
 * time. The kind is `noApps`, `paused`, `running` or `released`. `until` is an instant, or null if time does not end it.
 * For `released` it is when this schedule next blocks, which can be long after the release is over.
 */
export const standingOf = (state, schedule, { now, zone }) => {
	const block = findBlock(state, schedule.blockId)
	const local = localTime(zone, now)
	if (!schedule.enabled) {
		return null
	}
	if (!hasApps(block)) {
		return { kind: 'noApps', until: null }
	}
	if (isPaused(block)) {
		return { kind: 'paused', until: instantOf(zone, block.holds.pauseEnd) }
	}
	if (isRunning(state, schedule, block, { local, zone })) {
		// Block Now or a place may keep the block on for longer, but that is no doing of the schedule's.
		const alone = { manual: false, place: false, breakEnd: null }
		return { kind: 'running', until: forecastOf(state, block, { now, zone }, alone).endsAt }
	}
	if (!isLetOff(schedule, block.holds, local)) {
		return null
	}
	const { startsAt } = forecastOf({ ...state, schedules: [schedule] }, block, { now, zone }, ENDED)
	return { kind: 'released', until: startsAt }
}
