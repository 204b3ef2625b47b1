import { putKey, removeKey, renameKey } from '../rules/keys/edit'
import { sweepSecrets } from './secrets'
import { apply } from './transact'

// A `target` is `{ blockId, replaces }`, where `replaces` is the hash of the key to replace, or absent for a further key.

const thenSweep = (action) => async (dispatch) => {
	await dispatch(action)
	dispatch(sweepSecrets())
}

/** @param {object} evidence - `{ kind, name }`, with two `reads` of a tag or barcode, or the `scanned` code. */
export const saveKey = (target, evidence) => thenSweep(apply(putKey, { ...target, evidence }))

export const saveKeyName = (blockId, hash, name) => apply(renameKey, { blockId, hash, name })

export const deleteKey = (blockId, hash) => thenSweep(apply(removeKey, { blockId, hash }))
