import { useEffect, useEffectEvent, useReducer, useState } from 'react'

import { now, setTimer } from '../../device/clock'
import { watchFixes } from '../../device/location'
import { useInView } from '../../hooks/useInView'
import { isGoodFix } from '../../rules/enforcer/place'

/** A phone lying still indoors can fall silent. A new watch makes it answer before the last fix is too old to use. */
const SILENCE_S = 20

/** Valid and fresh, however rough: fit to be shown. */
const isCurrent = (fix) => isGoodFix({ ...fix, accuracy: Math.min(fix.accuracy, 0) }, now())

const signalOf = (fix, wasSilent) => {
	if (!fix) return wasSilent ? 'silent' : 'searching'
	if (!isCurrent(fix)) return 'stale'
	return isGoodFix(fix, now()) ? 'good' : 'poor'
}

/**
 * Follows the phone's position while `enabled` and in view.
 *
 * @param {Function} [onGoodFix] Gets each fix that the rules would count.
 * @returns {object} `signal` is `searching`, `silent`, `stale`, `poor` or `good`; only the last two come with a `fix`.
 */
export const useFixes = (enabled, onGoodFix) => {
	const watching = useInView() && enabled
	const [latest, setLatest] = useState(null)
	const [error, setError] = useState(null)
	const [renewals, renew] = useReducer((count) => count + 1, 0)
	const pass = useEffectEvent((fix) => isGoodFix(fix, now()) && onGoodFix?.(fix))

	useEffect(() => {
		if (!watching) return
		let cancelTimer = setTimer(SILENCE_S, renew)
		const stop = watchFixes((fix) => {
			if (!isCurrent(fix)) return
			cancelTimer()
			cancelTimer = setTimer(SILENCE_S, renew)
			setLatest(fix)
			setError(null)
			pass(fix)
		}, setError)
		return () => {
			cancelTimer()
			stop()
		}
	}, [watching, renewals])

	const signal = signalOf(latest, renewals > 0)
	return { signal, fix: enabled && signal !== 'stale' ? latest : null, error: enabled ? error : null }
}
