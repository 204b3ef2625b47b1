import { randomHex, sha256 } from '../device/crypto'
import { readSecret, writeSecret } from '../device/keychain'
import { requireMayChange } from '../rules/blocks/guard'
import { requireBlock } from '../rules/blocks/state'
import { codeText, SECRET_BYTES } from '../rules/keys/kinds'
import {
	findSetup,
	putSetup,
	requireSetupCode,
	requireSetupVisible,
	withoutSetup,
	withSetupPutOff,
} from '../rules/keys/setups'
import { secretName, sweepSecrets } from './secrets'
import { check, transact } from './transact'
import { reportingTrouble } from './troubles'

// A code is given as `{ text, problem }`. With an unreadable keychain `text` is null and `problem` is the phone's
// message, and the printed code still works, because a scan is matched by its hash.
// A `target` says what a new code is for: `{ blockId }`, with the `form` to save it with or the key that it `replaces`.

const readCode = async (blockId, hash) => {
	try {
		const text = await readSecret(secretName(blockId, hash))
		return text !== null && sha256(text) === hash
			? { text, problem: null }
			: { text: null, problem: 'This phone no longer has a copy of the code.' }
	} catch (error) {
		return { text: null, problem: error.message }
	}
}

/** Rejects unless a new code may be shown, saved or shared at this moment. */
export const checkNewCodeVisible = (blockId) => check((state, moment) => requireSetupVisible(state, blockId, moment))

/** Rejects unless a block's saved codes may be shown, saved or shared at this moment. */
export const checkCodeVisible = (blockId) =>
	check((state, { proofs }) => requireMayChange(requireBlock(state, blockId), proofs, 'see its code'))

const keepSetup = (target, hash) => transact((state, moment) => putSetup(state, { ...target, hash }, moment))

/** Makes a new code, in place of any that waits. `problem` with a `text` means that it cannot be shown again. */
export const makeCode = (target) => async (dispatch) => {
	const text = codeText(target.blockId, randomHex(SECRET_BYTES))
	const hash = sha256(text)
	// The set-up comes first, or a sweep could take the secret for an orphan.
	await dispatch(keepSetup(target, hash))
	dispatch(sweepSecrets())
	try {
		await writeSecret(secretName(target.blockId, hash), text)
		return { text, problem: null }
	} catch (error) {
		return { text, problem: error.message }
	}
}

/** The code that waits for this block, since it may already be printed; else a new one. */
export const openNewCode = (target) => async (dispatch, getState) => {
	const waiting = findSetup(getState().live, target.blockId)
	if (!waiting) {
		return dispatch(makeCode(target))
	}
	await dispatch(keepSetup(target, waiting.hash))
	return readCode(target.blockId, waiting.hash)
}

/** Throws unless the scanned text is the code that waits for this block. */
export const requireNewCode = (blockId, text) => (_dispatch, getState) =>
	requireSetupCode(getState().live, blockId, sha256(text))

/** For when the set-up's screen has closed, so a failure shows on Home. */
export const putOffSetup = (blockId) => (dispatch) =>
	dispatch(reportingTrouble('sync', () => dispatch(transact((state) => withSetupPutOff(state, blockId)))))

export const discardSetup = (blockId) => async (dispatch) => {
	await dispatch(transact((state) => withoutSetup(state, blockId)))
	dispatch(sweepSecrets())
}

/** A saved code, to print it again. */
export const openSavedCode = (blockId, hash) => async (dispatch) => {
	await dispatch(checkCodeVisible(blockId))
	return readCode(blockId, hash)
}
