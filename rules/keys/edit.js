import { requireMayChange, requireMayChangeKeys } from '../blocks/guard'
import { hasKeys, requireBlock, withBlock } from '../blocks/state'
import { cleanName } from '../names'
import { withPlace } from '../places/edit'
import { Refusal } from '../Refusal'
import { KEY_KINDS } from './kinds'
import { findSetup, withoutSetup } from './setups'

export const MAX_KEYS = 5

/** Refuses a new key whatever it is. */
const checkNewKey = (state, { blockId, replaces }, { proofs }) => {
	const block = requireBlock(state, blockId)
	const isReplacing = block.keys.some(({ hash }) => hash === replaces)
	if (!isReplacing && block.keys.length >= MAX_KEYS) {
		throw new Refusal('tooManyKeys', `A block can have up to ${MAX_KEYS} keys. Remove one to make room.`)
	}
	if (hasKeys(block)) {
		requireMayChangeKeys(block, proofs, isReplacing ? 'replace a key' : 'add a key')
	} else {
		requireMayChange(block, proofs, 'change its unlock method')
	}
}

/**
 * Adds a confirmed key, or puts it in the place of the key whose hash is `replaces`. A Location block gives up its
 * place for it.
 *
 * @param {object} edit - `evidence` is `{ kind, name }` with the `reads` of a tag or barcode, or the `scanned` code.
 */
export const putKey = (before, edit, moment) => {
	checkNewKey(before, edit, moment)
	const { blockId, evidence, replaces } = edit
	const block = requireBlock(before, blockId)
	const setup = findSetup(before, blockId)
	const hash = KEY_KINDS[evidence.kind].confirm(evidence, { sha256: moment.sha256, setup })
	if (hash !== replaces && block.keys.some((key) => key.hash === hash)) {
		throw new Refusal('sameKey', 'That is already a key of this block. Use another one.')
	}
	const madeAt = hash === setup?.hash ? setup.madeAt : moment.now
	const key = { kind: evidence.kind, hash, name: cleanName(evidence.name, 'keyName'), madeAt }
	const replaced = block.keys.map((old) => (old.hash === replaces ? key : old))
	const state = hash === setup?.hash ? withoutSetup(before, blockId) : before
	const keyed = withBlock(state, blockId, { keys: replaced.includes(key) ? replaced : [...block.keys, key] })
	return hasKeys(block) ? keyed : withPlace(keyed, blockId, null, moment)
}

export const renameKey = (state, { blockId, hash, name }) => {
	const rename = (key) => (key.hash === hash ? { ...key, name: cleanName(name, 'keyName') } : key)
	return withBlock(state, blockId, { keys: requireBlock(state, blockId).keys.map(rename) })
}

export const removeKey = (state, { blockId, hash }, { proofs }) => {
	const block = requireBlock(state, blockId)
	const keys = block.keys.filter((key) => key.hash !== hash)
	if (keys.length === 0) {
		throw new Refusal('lastKey', 'This is the block’s only key. Add another first, or replace it.')
	}
	requireMayChangeKeys(block, proofs, 'remove a key')
	return withBlock(state, blockId, { keys })
}
