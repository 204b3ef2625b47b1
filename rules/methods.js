import { isGoodFix, WORST_ACCURACY_M } from './enforcer/place'
import { cleanTagId, steadyTagId } from './keys/kinds'
import { Refusal } from './Refusal'

export const RADIUS_M = { min: 50, max: 1000, initial: 150 }

export const NO_KEY = { keyHash: null, placeLat: null, placeLng: null, radiusM: null }

const confirmTag = ({ reads = [] }, { sha256 }) => {
	if (reads.length < 2) {
		throw new Refusal('unconfirmed', 'Scan the tag twice before saving.')
	}
	return { keyHash: sha256(steadyTagId(reads)) }
}

const confirmCode = ({ scanned = '' }, { sha256, draft, blockId }) => {
	if (draft?.id !== blockId || sha256(scanned) !== draft.keyHash) {
		throw new Refusal('unconfirmed', 'Scan the code once before saving, to be sure that it works.')
	}
	return { keyHash: draft.keyHash }
}

const centreAt = (fix, { now, location }) => {
	if (location !== 'always') {
		throw new Refusal('noLocation', 'Saving a place needs location access set to Always, with Precise Location on.')
	}
	if (!isGoodFix(fix, now)) {
		throw new Refusal('poorFix', `Saving a place needs a fresh position, accurate to ${WORST_ACCURACY_M} m.`)
	}
	return { placeLat: fix.lat, placeLng: fix.lng }
}

/** With no fix, a saved place keeps its centre and only its radius changes. */
const confirmPlace = ({ radius, fix }, { saved, ...moment }) => {
	const centre =
		!fix && saved?.method === 'LOCATION'
			? { placeLat: saved.placeLat, placeLng: saved.placeLng }
			: centreAt(fix, moment)
	if (!(radius >= RADIUS_M.min && radius <= RADIUS_M.max)) {
		throw new Refusal('radius', `Choose a radius from ${RADIUS_M.min} to ${RADIUS_M.max} m.`, { field: 'radius' })
	}
	return { ...centre, radiusM: Math.round(radius) }
}

/**
 * All that the rules know of each unlock method.
 * - `confirm(evidence, context)` turns what set-up gathered into the block's key fields, or refuses.
 * - `keyText(scan)` is the text whose hash must match. A place has no key to scan.
 */
export const METHODS = {
	NFC: { confirm: confirmTag, keyText: cleanTagId },
	QR: { confirm: confirmCode, keyText: String },
	LOCATION: { confirm: confirmPlace, keyText: null },
}
