import { Refusal } from '../Refusal'
import { isLocked, isOnBreak } from './state'

// Nothing weakens a block that is blocking, on a break, or set to need its key for changes. `proofs` has, by block id,
// what the user has just presented: `{ purpose, hash }`, where the hash is null for a paid emergency unblock.

const purposeProved = (block, proofs) => {
	const proof = proofs?.[block.id]
	return proof && (proof.hash === null || block.keys.some(({ hash }) => hash === proof.hash)) ? proof.purpose : null
}

/** Whether the block may be weakened. No proof does for a locked block: its key has to end the session first. */
export const mayChange = (block, proofs) =>
	!isLocked(block) && (!block.needsKey || purposeProved(block, proofs) === 'change')

/** Whether keys may be added, replaced or removed, and a new code shown. The session goes on meanwhile. */
export const mayChangeKeys = (block, proofs) => mayChange(block, proofs) || purposeProved(block, proofs) !== null

export const isLetThrough = (block, purpose, proofs) => (purpose === 'keys' ? mayChangeKeys : mayChange)(block, proofs)

/** `action` finishes "Unlock it to…". */
export const refusalOf = (block, action, purpose = 'change') => {
	const details = { blockId: block.id, purpose }
	if (!isLocked(block)) {
		return new Refusal('needsKey', `Changes to “${block.name}” need its key. Use it to ${action}.`, details)
	}
	const remedy = purpose === 'keys' ? 'Use its present key' : 'Unlock it'
	const condition = isOnBreak(block) ? 'on a break' : 'blocking'
	return new Refusal('blocking', `“${block.name}” is ${condition}. ${remedy} to ${action}.`, details)
}

export const requireMayChange = (block, proofs, action) => {
	if (!mayChange(block, proofs)) {
		throw refusalOf(block, action)
	}
}

export const requireMayChangeKeys = (block, proofs, action) => {
	if (!mayChangeKeys(block, proofs)) {
		throw refusalOf(block, action, block.keys.length > 0 ? 'keys' : 'change')
	}
}
