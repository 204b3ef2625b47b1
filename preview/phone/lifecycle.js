import { MINUTE } from '../../rules/time/units'

import { isCallbackDue } from './activities'
import { after, fireDueTimers } from './clock'
import { wakeUnasked } from './enforcer'
import { deliver } from './faults'
import { burst, feedWatches, hasPlaces, isWatchingPlaces } from './location'
import { failReader } from './nfc'
import { emit, isAlive, startProcess } from './process'
import { access } from './screenTime'
import { soon } from './settle'
import { changed, state } from './state'

const LATE_CALLBACK = MINUTE
const LATE_REGION_EVENT = 4 * MINUTE

/** The phone is in use at this moment. The monitor extension that iOS wakes has no location. */
export const pickUp = () => {
	if (isCallbackDue()) {
		deliver(state.live.faults.callbacks, LATE_CALLBACK, () => {
			state.live.counts.callbacks += 1
			wakeUnasked()
			changed()
		})
	}
	fireDueTimers()
}

export const raiseRegionEvent = (warmUp) => {
	if (isWatchingPlaces()) {
		deliver(state.live.faults.regionEvents, LATE_REGION_EVENT, () => isWatchingPlaces() && wakeUnasked(burst(warmUp)))
	}
}

/** Coming to the front checks the places, which repairs a lost region event. */
const checkPlacesSoon = (app) =>
	soon(() => {
		if (isAlive(app) && hasPlaces()) {
			wakeUnasked(burst())
			changed()
		}
	})

export const setForeground = (foreground) => {
	const { app } = state.live
	if (app === null || app.foreground === foreground) {
		return
	}
	app.foreground = foreground
	if (!foreground) {
		failReader('cancelled')
	}
	emit('foreground', foreground)
	if (foreground) {
		pickUp()
		feedWatches()
		checkPlacesSoon(app)
	} else {
		wakeUnasked()
	}
}

export const launchApp = () => {
	pickUp()
	const app = startProcess()
	const learnAccess = () => {
		const wasUnknown = isAlive(app) && access() === 'unknown'
		app.accessKnown = true
		if (wasUnknown) {
			emit('enforcer')
			changed()
		}
	}
	if (state.live.faults.accessDelay) {
		after(state.live.faults.accessDelay, learnAccess)
	} else {
		soon(learnAccess)
	}
	checkPlacesSoon(app)
	state.live.onLaunch?.()
}
