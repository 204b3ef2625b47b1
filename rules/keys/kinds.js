import { isBlocking } from '../blocks/state'
import { Refusal } from '../Refusal'

export const SECRET_BYTES = 16

export const codeText = (blockId, secret) => `blk:v1:${blockId}:${secret}`

const TAG_ADVICE = 'Use a plain NFC sticker or card, such as an NTAG213, 215 or 216.'

/** A tag's id as upper-case hex with no separators, however the reader spells it. */
export const cleanTagId = (id) => {
	const clean = String(id ?? '')
		.replace(/0x|[^0-9a-z]/gi, '')
		.toUpperCase()
	if (!/^[0-9A-F]+$/.test(clean)) {
		throw new Refusal('emptyTag', `This tag gave no id. ${TAG_ADVICE}`)
	}
	return clean
}

/** The id that one or more reads of a new tag agree on. A tag whose id changes would lock its owner out. */
export const steadyTagId = (reads) => {
	const [id, ...others] = reads.map(cleanTagId)
	// By ISO 14443, a 4-byte id that starts with 08 is drawn afresh at each tap.
	if (/^08.{6}$/.test(id)) {
		throw new Refusal('randomTag', `This tag makes up a random id each time, so it could not unlock. ${TAG_ADVICE}`)
	}
	if (others.some((other) => other !== id)) {
		throw new Refusal(
			'changingTag',
			`The two reads gave different ids. Either they were two tags, or this one changes its id. ${TAG_ADVICE}`,
		)
	}
	return id
}

/** Whether a new key may be shown and saved: while blocking, only with `proof` that the old one was scanned. */
export const mayReplaceKey = (block, proof) =>
	!block || !isBlocking(block) || (proof?.blockId === block.id && proof.keyHash === block.keyHash)
