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

/** Refuses a scan, given by its hash, that is not the waiting code. */
export const requireSetupCode = (state, blockId, hash) => {
	if (hash !== findSetup(state, blockId)?.hash) {
		const isOld = findBlock(state, blockId)?.keys.some((key) => key.hash === hash)
		const what = isOld ? 'That is a key that this block already has.' : 'That is not the new code.'
		throw new Refusal('wrongKey', `${what} Scan your copy of the one that you just made.`)
	}
}
