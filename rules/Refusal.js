/**
 * A rule saying no, with a message for the user. `field` names the input at fault, and `blockId` the blocking block
 * that has to be unlocked first.
 */
export class Refusal extends Error {
	constructor(code, message, { field, blockId } = {}) {
		super(message)
		this.name = 'Refusal'
		this.code = code
		this.field = field
		this.blockId = blockId
	}
}

/** The refusal of something that would weaken a blocking block; `action` finishes "Unlock it to…". */
export const whileBlocking = (block, action) =>
	new Refusal('blocking', `“${block.name}” is blocking. Unlock it to ${action}.`, { blockId: block.id })

export const wrongKey = () => new Refusal('wrongKey', "This isn't the key for this block.")
