import { randomHex, sha256 } from '../device/crypto'
import { readSecret, writeSecret } from '../device/keychain'
import { findBlock, isBlocking, requireBlock } from '../rules/blocks/state'
import { codeText, mayReplaceKey, SECRET_BYTES } from '../rules/keys/kinds'
import { whileBlocking, wrongKey } from '../rules/Refusal'
import { secretName, sweepSecrets } from './secrets'
import { proofDropped } from './slices'
import { check, transact } from './transact'
import { unattended } from './unattended'

// A code is given as `{ text, problem }`. With an unreadable keychain `text` is null and `problem` is the phone's
// message, and the printed code still works, because a scan is matched by its hash.

const readCode = async (owner) => {
	try {
		const text = await readSecret(secretName(owner))
		return text !== null && sha256(text) === owner.keyHash
			? { text, problem: null }
			: { text: null, problem: 'The code is not in this phone’s keychain.' }
	} catch (error) {
		return { text: null, problem: error.message }
	}
}

const requireDraftVisible = (state, blockId, proof) => {
	const block = findBlock(state, blockId)
	if (!mayReplaceKey(block, proof)) {
		throw whileBlocking(block, 'make a new code')
	}
}

/** Rejects unless the draft's code may be shown, saved or shared at this moment. */
export const checkDraftVisible = (blockId) => (dispatch, getState) =>
	dispatch(check((state) => requireDraftVisible(state, blockId, getState().proof)))

/** Rejects unless a saved block's code may be shown, saved or shared at this moment. */
export const checkCodeVisible = (blockId) =>
	check((state) => {
		const block = requireBlock(state, blockId)
		if (isBlocking(block)) {
			throw whileBlocking(block, 'see its code')
		}
	})

const putDraft = (form, keyHash) => (dispatch, getState) =>
	dispatch(
		transact((state) => {
			requireDraftVisible(state, form.id, getState().proof)
			return { ...state, draft: { ...form, keyHash } }
		}),
	)

/** Makes a new code and keeps it, with the form, as the draft. `problem` with a `text` means that it cannot be kept. */
export const makeCode = (form) => async (dispatch) => {
	const text = codeText(form.id, randomHex(SECRET_BYTES))
	const keyHash = sha256(text)
	// The draft comes first, or a sweep could take the secret for an orphan.
	await dispatch(putDraft(form, keyHash))
	dispatch(sweepSecrets())
	try {
		await writeSecret(secretName({ id: form.id, keyHash }), text)
		return { text, problem: null }
	} catch (error) {
		return { text, problem: error.message }
	}
}

/** The draft's code if this block has one, since it may already be printed; else a new one. */
export const openDraftCode = (form) => async (dispatch, getState) => {
	const { draft } = getState().live
	if (draft?.id !== form.id) {
		return dispatch(makeCode(form))
	}
	await dispatch(putDraft(form, draft.keyHash))
	return readCode(draft)
}

/** Throws unless the scanned text is the draft's code. */
export const requireDraftCode = (text) => (_dispatch, getState) => {
	if (sha256(text) !== getState().live.draft?.keyHash) {
		throw wrongKey()
	}
}

export const discardDraft = (blockId) => async (dispatch) => {
	await dispatch(transact((state) => (state.draft?.id === blockId ? { ...state, draft: null } : state)))
	dispatch(sweepSecrets())
}

/** For leaving the set-up of a replacement key: the proof lapses, and a code that was not saved is discarded. */
export const abandonNewKey = (blockId) => (dispatch) => {
	dispatch(proofDropped())
	return dispatch(unattended('sync', () => dispatch(discardDraft(blockId))))
}

/** A saved block's code, to print it again. */
export const openSavedCode = (blockId) => async (dispatch, getState) => {
	await dispatch(checkCodeVisible(blockId))
	return readCode(requireBlock(getState().live, blockId))
}
