import { isGoodFix } from '../../rules/enforcer/place'

import { now } from './clock'
import { isListening, listen, listenersOf } from './process'
import { soon } from './settle'
import { failure, state } from './state'

const MOST_REGIONS = 20
const BURST_LENGTH = 5
/** With Precise Location off, iOS gives only the neighbourhood. */
const APPROXIMATE_M = 3000

const canLocate = () => ['always', 'whenInUse', 'approximate'].includes(state.disk.permissions.location)

export const hasPlaces = () => state.disk.regions.length > 0

/** Only Always with Precise Location lets iOS wake a closed app. */
export const isWatchingPlaces = () => hasPlaces() && state.disk.permissions.location === 'always'

/** One region for each place. Returns why some are not watched, or null. */
export const followPlaces = (blocks) => {
	const regions = blocks.filter((block) => block.place).map(({ id, place }) => ({ id, ...place }))
	if (regions.length > 0 && state.live.faults.regions) {
		state.disk.regions = []
		return 'iOS refused to watch a place.'
	}
	state.disk.regions = regions.slice(0, MOST_REGIONS)
	return regions.length > MOST_REGIONS ? `iOS watches only ${MOST_REGIONS} places.` : null
}

const takeFix = ({ lat, lng, accuracy, at = now() }) => {
	state.live.counts.fixes += 1
	const approximate = state.disk.permissions.location === 'approximate'
	return { lat, lng, accuracy: approximate ? Math.max(accuracy, APPROXIMATE_M) : accuracy, at }
}

const hasSignal = () => canLocate() && !state.live.faults.noFixes

/** The first good fix of a short burst, or null. The receiver gives the `warmUp` readings before the true position. */
export const burst = (warmUp = []) => {
	for (let taken = 0; taken < BURST_LENGTH && hasSignal(); taken += 1) {
		const fix = takeFix(warmUp[taken] ?? state.world.position)
		if (isGoodFix(fix, now())) {
			return fix
		}
	}
	return null
}

const feed = (watch, reading) => {
	if (!isListening('fixes', watch) || !state.live.app.foreground) {
		return
	}
	if (!canLocate()) {
		watch.onError?.(failure('Location access is off. Turn it on in Settings.', 'denied'))
	} else if (hasSignal()) {
		watch.onFix(takeFix(reading))
	}
}

export const feedWatches = (reading = state.world.position) =>
	listenersOf('fixes').forEach((watch) => feed(watch, reading))

export const watchFixes = (onFix, onError) => {
	const watch = { onFix, onError }
	soon(() => feed(watch, state.world.position))
	return listen('fixes', watch)
}
