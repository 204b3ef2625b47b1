import { hasKeys, isLocked, isOnBreak } from '../../rules/blocks/state'

/** What the key will do for a refused change. */
export const purposeText = (block, purpose) => {
	if (!hasKeys(block)) return 'Being back at its place ends this block, and then your change goes ahead.'
	if (!isLocked(block)) return 'This scan lets your change go ahead.'
	if (purpose === 'keys') return 'This scan lets you change its keys. It does not end the block.'
	return `This scan ends the block${isOnBreak(block) ? ' and its break' : ''}, and then your change goes ahead.`
}
