import { soon } from './settle'
import { changed, state } from './state'
import { zoneTable } from './zoneTable'

const exactNow = () => state.world.stoppedAt ?? Date.now() / 1000

export const now = () => Math.floor(exactNow())

export const offsetNow = () => zoneTable(state.live.zone, now(), now())[0][1]

/** iOS suspends an app in the background, so its timers wait until it is back. */
const isDue = (timer) => timer.due <= exactNow() && (timer.app === null || timer.app.foreground)

/** Whoever lets the clock run calls this as time passes. */
export const fireDueTimers = () => {
	const { timers } = state.live
	for (const timer of [...timers].filter(isDue).sort((a, b) => a.due - b.due)) {
		if (timers.delete(timer)) {
			timer.callback()
			changed()
		}
	}
}

/** A timer of the given app process, or of the phone itself. Returns the function that cancels it. */
export const after = (seconds, callback, app = null) => {
	const { timers } = state.live
	const timer = { due: exactNow() + seconds, callback, app }
	timers.add(timer)
	if (seconds <= 0) {
		soon(fireDueTimers)
	}
	return () => {
		timers.delete(timer)
	}
}

/** Stops the clock at an instant, or lets it run again if that is null. */
export const moveClock = (at) => {
	const before = exactNow()
	state.world.stoppedAt = at
	// Timers count elapsed time, so setting the clock back does not put them off.
	const setBack = Math.min(0, exactNow() - before)
	state.live.timers.forEach((timer) => {
		timer.due += setBack
	})
}
