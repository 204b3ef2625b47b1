import { enterWindow, isHeld, leaveEndedWindow } from '../enforcer/holds'
import { windowAt, windowsBetween } from '../enforcer/windows'
import { newRun } from '../history/runs'
import { nextSerial } from '../liveState'
import { setHolds } from './sessions'
import { DAY } from '../time/units'

/** Windows that ended longer ago than this cannot show on Home, so they need not be replayed one by one. */
const REPLAYED = 2 * DAY

/**
 * Brings one block from `from` to `to`, opening and closing its scheduled sessions at their true times. The cost does
 * not depend on the span: older windows go to the outbox as one run, which history expands later. Works on a draft of
 * the state; `to` is before `from` when the clock was set back.
 */
export const passTime = (state, block, { windows, zone, from, to }) => {
	const begin = (window, at) => setHolds(state, block, enterWindow(block.holds, window), 'SCHEDULE', at, zone)
	const finishBy = (at) => {
		const { windowEnd } = block.holds
		setHolds(state, block, leaveEndedWindow(block.holds, at), 'SCHEDULE_END', windowEnd, zone)
	}

	// After a change of clock or zone another window can overlap the running one, and then extends it.
	const { windowEnd: heldUntil } = block.holds
	if (heldUntil !== null && heldUntil <= to) {
		begin(windowAt(windows, zone, heldUntil - 1), heldUntil)
	}
	const runningEnd = block.holds.windowEnd ?? from
	finishBy(to)
	if (windows.length > 0 && to > from && !isHeld(block.holds)) {
		// A window that had started by `from` has already been taken up or spent.
		const earliest = Math.max(from + 1, runningEnd)
		const recent = Math.max(earliest, to - REPLAYED)
		if (recent > earliest) {
			state.outbox.push(newRun(block, { serial: nextSerial(state), windows, zone, from: earliest, to: recent }))
		}
		for (const window of windowsBetween(windows, zone, recent, to)) {
			if (window.start > from) {
				begin(window, window.start)
				finishBy(to)
			}
		}
	}
	begin(windowAt(windows, zone, to), to)
}
