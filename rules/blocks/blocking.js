import { produce } from 'immer'

import { hasApps, isBlocking, requireBlock } from './state'
import { allowanceAt, spendOne } from '../emergency'
import { release } from '../enforcer/holds'
import { METHODS } from '../methods'
import { Refusal, wrongKey } from '../Refusal'
import { setHolds } from '../replay/sessions'

export const EMERGENCY_WORD = 'UNLOCK'

export const startBlocking = produce((state, blockId, { now, zone, access }) => {
	const block = requireBlock(state, blockId)
	if (access !== 'granted') {
		throw new Refusal('noAccess', 'Blocking needs Screen Time access.')
	}
	if (!hasApps(block)) {
		throw new Refusal('apps', `Choose the apps for “${block.name}” again first.`)
	}
	if (!isBlocking(block)) {
		setHolds(state, block, { ...block.holds, manual: true }, 'MANUAL', now, zone)
	}
})

/** Refuses a scan that is not this block's key. */
export const requireKey = (block, scan, sha256) => {
	const { keyText } = METHODS[block.method]
	if (!keyText || sha256(keyText(scan)) !== block.keyHash) {
		throw wrongKey()
	}
}

export const endWithKey = produce((state, { blockId, scan, sha256 }, { now, zone }) => {
	const block = requireBlock(state, blockId)
	requireKey(block, scan, sha256)
	if (isBlocking(block)) {
		setHolds(state, block, release(block.holds, now), 'KEY', now, zone)
	}
})

export const endInEmergency = produce((state, { blockId, typed }, { now, zone }) => {
	const block = requireBlock(state, blockId)
	if (typed.trim() !== EMERGENCY_WORD) {
		throw new Refusal('word', `Type ${EMERGENCY_WORD}, in capitals, to confirm.`, { field: 'word' })
	}
	if (!isBlocking(block)) {
		return
	}
	if (allowanceAt(state.emergency, now).left <= 0) {
		throw new Refusal('noneLeft', 'You have no emergency unblocks left.')
	}
	state.emergency = spendOne(state.emergency, now)
	setHolds(state, block, release(block.holds, now), 'EMERGENCY', now, zone)
})
