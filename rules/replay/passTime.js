import { AFTERGLOW, findBlock, termsOf } from '../blocks/state'
import { nextEdge } from '../enforcer/advance'
import { newRun } from '../history/runs'
import { DAY } from '../time/units'
import { instantOf, localDay, localTime } from '../time/zone'
import { windowAt } from './oddSpans'
import { advanceBlock, isWindowAlone, setHolds } from './sessions'

/** Windows that ended before this cannot show on Home, so they need not be replayed one by one. */
const shownSince = (zone, now) => instantOf(zone, localDay(zone, now - AFTERGLOW) * DAY)

const isSuspended = (holds) => holds.breakEnd !== null || holds.pauseEnd !== null

/** A flight east can leap over a pause's end, and the windows after it still count. */
const edgeAfter = (holds, terms, moment) =>
	nextEdge(holds.pauseEnd > localTime(moment.zone, moment.now) ? holds : { ...holds, pauseEnd: null }, terms, moment)

/** Whether a window begins at `edge`, and from there on each window is simply one session. */
const isPlainFrom = (edge, holds, windows, zone) =>
	holds.nextStart === null &&
	(holds.windowEnd ?? edge) === edge &&
	holds.released.every(([, end]) => end <= localTime(zone, edge)) &&
	windowAt(windows, zone, edge)?.start === edge

/** Stores the windows between two instants as one run, which history expands later. */
const addRun = (before, block, { windows, zone, from, to }) => {
	const holds = { ...block.holds, windowEnd: null, running: [] }
	const state = setHolds(before, block.id, holds, 'SCHEDULE_END', { now: from, zone })
	const serial = state.serial + 1
	return { ...state, serial, unsaved: [...state.unsaved, newRun(block, { serial, windows, zone, from, to })] }
}

/**
 * Brings one block from `from` to `to`, stopping at each edge so that its sessions get their true times. The cost does
 * not depend on the span.
 */
export const passTime = (before, blockId, { zone, from, to }) => {
	const terms = termsOf(before, findBlock(before, blockId))
	const recent = shownSince(zone, to)
	let state = before
	let now = from
	do {
		const block = findBlock(state, blockId)
		const { holds } = block
		now = now < to ? Math.min(to, edgeAfter(holds, terms, { now, zone })) : to
		if (now < recent && !isSuspended(holds)) {
			const runEnd = windowAt(terms.windows, zone, recent)?.start ?? recent
			// Windows only attach to any other hold, so they leave no mark.
			if (!isWindowAlone(holds)) {
				now = recent
			} else if (now < runEnd && isPlainFrom(now, holds, terms.windows, zone)) {
				state = addRun(state, block, { windows: terms.windows, zone, from: now, to: runEnd })
				now = runEnd
			}
		}
		state = advanceBlock(state, findBlock(state, blockId), { now, zone })
	} while (now < to)
	return state
}
