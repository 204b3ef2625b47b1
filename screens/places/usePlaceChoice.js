import { useMemo, useState } from 'react'

import { readCoordinates } from '../../rules/places/coordinates'
import { RADIUS_M } from '../../rules/places/edit'
import { centreOf, positionOf } from '../../rules/places/trail'
import { Refusal } from '../../rules/Refusal'

import { useTrail } from './useTrail'

/** What a rule gives, or `{ problem }` with its refusal's message. */
export const outcomeOf = (rule) => {
	try {
		return rule()
	} catch (error) {
		if (error instanceof Refusal) return { problem: error.message }
		throw error
	}
}

/**
 * The state of the place editor. Its `source` is what gives the `centre`: `here`, `typed`, `kept` for the saved one, or
 * null. `input` is what `putPlace` takes.
 */
export const usePlaceChoice = (saved, startsHere) => {
	const [isHere, setIsHere] = useState(Boolean(startsHere))
	const [text, setText] = useState('')
	const [radius, setRadius] = useState(saved?.radius ?? RADIUS_M.initial)
	const [name, setName] = useState(saved?.name ?? '')

	const typed = useMemo(() => (text.trim() ? outcomeOf(() => readCoordinates(text)) : null), [text])
	const source = isHere ? 'here' : typed ? 'typed' : saved ? 'kept' : null
	const isResized = Boolean(saved) && radius !== saved.radius
	// A page that opens on the present position holds nothing of the user's yet.
	const isMoved = Boolean(saved) && isHere && !startsHere
	const watch = useTrail(isHere || typed !== null || isResized)
	const fix = isHere ? centreOf(watch.trail) : null

	return {
		source,
		centre: { here: fix, typed: typed?.point, kept: saved }[source] ?? null,
		position: fix ?? positionOf(watch.trail),
		watch,
		text,
		typed,
		radius,
		name,
		isResized,
		isUnsaved: typed !== null || isMoved || isResized || name !== (saved?.name ?? ''),
		input: { radius, name, fix: fix ?? undefined, point: typed?.point },
		setRadius,
		setName,
		type: (next) => {
			setIsHere(false)
			setText(next)
		},
		setHere: (next) => {
			if (next && isHere) watch.renew()
			setIsHere(next)
			setText('')
		},
	}
}
