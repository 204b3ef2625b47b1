import { useState } from 'react'

import { sha256 } from '../../../device/crypto'
import { haptic } from '../../../device/haptics'
import { steadyTagId } from '../../../rules/keys/kinds'

import { TAG_PROMPT, useTagReader } from './useTagReader'

export const READS = 2
export const AGAIN_PROMPT = 'Once more, to be sure.'

/** Reads a tag until two reads agree. `keyHash` is null until then. */
export const useNewTag = () => {
	const [reads, setReads] = useState([])

	const addRead = (id) => {
		const all = [...reads, id]
		try {
			steadyTagId(all)
		} catch (refusal) {
			haptic('error')
			setReads([])
			throw refusal
		}
		setReads(all)
		haptic(all.length === READS ? 'success' : 'tap')
		return all.length === READS
	}

	const reader = useTagReader(reads.length === 0 ? TAG_PROMPT : `${AGAIN_PROMPT} ${TAG_PROMPT}`, addRead)

	// The user may come back with another tag, so a failure also forgets the first read.
	const restart = () => {
		setReads([])
		reader.restart()
	}

	return { reads, keyHash: reads.length === READS ? sha256(steadyTagId(reads)) : null, error: reader.error, restart }
}
