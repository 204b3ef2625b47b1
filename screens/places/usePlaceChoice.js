import { useState } from 'react'

import { isBlocking } from '../../rules/blocks/state'
import { RADIUS_M } from '../../rules/places/edit'

import { useFixes } from './useFixes'
import { useLocationAccess } from './useLocationAccess'

/**
 * The state of Location set-up. While `keeps`, Save leaves the saved centre where it is; otherwise the place is centred
 * on the latest fix, so that what is saved is never an old position.
 */
export const usePlaceChoice = (saved, replace) => {
	const savedPlace = saved && saved.place
	const firstRadius = savedPlace?.radius ?? RADIUS_M.initial
	const [radius, setRadius] = useState(firstRadius)
	const [wantsHere, setWantsHere] = useState(Boolean(replace))
	const access = useLocationAccess()

	const frozen = Boolean(saved) && isBlocking(saved)
	const locating = !frozen && wantsHere
	const keeps = Boolean(saved) && !locating
	const isResized = !frozen && radius !== firstRadius
	const { signal, fix, error } = useFixes(locating && !access.gap)

	return {
		gap: access.gap,
		error: access.error ?? error,
		frozen,
		locating,
		keeps,
		signal,
		fix,
		place: keeps
			? { ...savedPlace, radius: isResized ? radius : firstRadius }
			: { lat: fix?.lat, lng: fix?.lng, radius },
		canSave: keeps || (fix !== null && signal === 'good'),
		evidence: keeps ? (isResized ? { radius } : undefined) : { fix, radius },
		setRadius,
		locate: () => {
			setWantsHere(true)
			if (access.gap) access.ask()
		},
		revert: () => setWantsHere(false),
	}
}
