import { editsOf, formOf } from '../blocks/form'
import { requireMayChangeKeys } from '../blocks/guard'
import { findBlock, requireBlock } from '../blocks/state'
import { Refusal } from '../Refusal'

// A QR set-up waits, one for each block, until it is saved or discarded: its code may already be printed.

export const findSetup = (state, blockId) => state.setups.find((setup) => setup.blockId === blockId)

export const withoutSetup = (state, blockId) =>
	findSetup(state, blockId) ? { ...state, setups: state.setups.filter((setup) => setup.blockId !== blockId) } : state

/** A new code is a new key, so showing it is guarded as saving it is. */
export const requireSetupVisible = (state, blockId, { proofs }) => {
	const block = findBlock(state, blockId)
	if (block) {
		requireMayChangeKeys(block, proofs, 'make a new code')
	}
}

/** Starts a block's set-up, or changes what its waiting code is for. */
export const putSetup = (state, { blockId, form = null, replaces = null, hash }, moment) => {
	if (!form) {
		requireBlock(state, blockId)
	}
	requireSetupVisible(state, blockId, moment)
	const waiting = findSetup(state, blockId)
	const madeAt = waiting?.hash === hash ? waiting.madeAt : moment.now
	return { ...state, setups: [...withoutSetup(state, blockId).setups, { blockId, hash, madeAt, form, replaces }] }
}

const changeSetup = (state, blockId, fields) => ({
	...state,
	setups: state.setups.map((setup) => (setup.blockId === blockId ? { ...setup, ...fields } : setup)),
})

/** The user has left the set-up, so the app no longer opens on it. */
export const withSetupPutOff = (state, blockId) => {
	const setup = findSetup(state, blockId)
	return setup && !setup.isPutOff ? changeSetup(state, blockId, { isPutOff: true }) : state
}

/** A form that waits with a code takes on what is saved after it, or finishing the set-up would undo that. */
export const withSetupEdited = (state, blockId, edits) => {
	const form = findSetup(state, blockId)?.form
	return form ? changeSetup(state, blockId, { form: { ...form, ...edits } }) : state
}

/** A code that was made for a form may be printed, so if another way to unlock comes first it waits on as a spare. */
export const withSetupAsSpare = (state, blockId) =>
	findSetup(state, blockId)?.form ? changeSetup(state, blockId, { form: null }) : state

/** What a saved block's waiting change of method would change besides. */
export const editsWaiting = (block, setup) => {
	const { method, ...edits } = block && setup?.form ? editsOf(formOf(block), setup.form) : {}
	return edits
}

/** Refuses a scan, given by its hash, that is not the waiting code. */
export const requireSetupCode = (state, blockId, hash) => {
	if (hash !== findSetup(state, blockId)?.hash) {
		const isOld = findBlock(state, blockId)?.keys.some((key) => key.hash === hash)
		const what = isOld ? 'That is a key that this block already has.' : 'That is not the new code.'
		throw new Refusal('wrongKey', `${what} Scan your copy of the one that you just made.`)
	}
}
