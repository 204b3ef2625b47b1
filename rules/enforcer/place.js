import { getDistance } from 'geolib'

export const WORST_ACCURACY_M = 100
const OLDEST_FIX_S = 30
/** A fix is stamped a moment after the clock is read; anything further ahead was cached under a later clock. */
const NEWEST_FIX_S = 5

/** Metres between two `{ lat, lng }` points, to the centimetre. */
export const distanceBetween = (from, to) => getDistance(from, to, 0.01)

/** Whether a fix `{ lat, lng, accuracy, at }` may change anything. */
export const isGoodFix = (fix, now) =>
	[fix?.lat, fix?.lng, fix?.accuracy, fix?.at].every(Number.isFinite) &&
	Math.abs(fix.lat) <= 90 &&
	Math.abs(fix.lng) <= 180 &&
	fix.accuracy >= 0 &&
	fix.accuracy <= WORST_ACCURACY_M &&
	fix.at >= now - OLDEST_FIX_S &&
	fix.at <= now + NEWEST_FIX_S

/** `inside`, `outside`, or `far` when the fix is outside by more than its own error. */
export const sideOf = (fix, place) => {
	const distance = distanceBetween(fix, place)
	if (distance <= place.radius) {
		return 'inside'
	}
	return distance - fix.accuracy > place.radius ? 'far' : 'outside'
}
