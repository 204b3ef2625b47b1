import { useEffect, useEffectEvent, useReducer, useState } from 'react'
import { useSelector } from 'react-redux'

import { now, setTimer } from '../../device/clock'
import { watchFixes } from '../../device/location'
import { useInView } from '../../hooks/useInView'
import { freshOf, withFix } from '../../rules/places/trail'
import { canLocate } from '../../rules/places/watching'
import { selectLocationAccess } from '../../store/selectors'

/** A phone lying still indoors can fall silent. A new watch makes it answer before its trail runs out. */
const SILENCE_S = 10

/**
 * Watches the phone's position while it is `wanted`, allowed and in view.
 *
 * @param {Function} [onFix] Gets every fresh reading, trusted or not.
 * @returns {object} The `trail` for rules/places/trail.js, whether the watch `hasWaited` in vain, its `error`, and
 * `renew` to start it afresh.
 */
export const useTrail = (wanted, onFix) => {
	const enabled = canLocate(useSelector(selectLocationAccess)) && wanted
	const watching = useInView() && enabled
	const [trail, setTrail] = useState([])
	const [error, setError] = useState(null)
	const [renewals, renew] = useReducer((count) => count + 1, 0)
	const pass = useEffectEvent((fix) => onFix?.(fix))

	useEffect(() => {
		if (!watching) return
		let cancelTimer = setTimer(SILENCE_S, renew)
		const stop = watchFixes((fix) => {
			const at = now()
			if (freshOf([fix], at).length === 0) return
			cancelTimer()
			cancelTimer = setTimer(SILENCE_S, renew)
			setTrail((before) => withFix(before, fix, at))
			setError(null)
			pass(fix)
		}, setError)
		return () => {
			cancelTimer()
			stop()
			setError(null)
		}
	}, [watching, renewals])

	return { trail: enabled ? freshOf(trail, now()) : [], hasWaited: renewals > 0, error, renew }
}
