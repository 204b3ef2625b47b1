import { Refusal } from '../Refusal'

const MAX_BLOCKS = 20
export const MAX_NAME = 40
/** iOS silently stops shielding past this many tokens of a kind. */
const MAX_TOKENS = 50

const TOKEN_KINDS = { apps: 'single apps', websites: 'websites', categories: 'categories' }

export const nameLength = (name) => [...name.trim()].length

export const cleanName = (name) => {
	const length = nameLength(name)
	if (length === 0) {
		throw new Refusal('name', 'Give the block a name.', { field: 'name' })
	}
	if (length > MAX_NAME) {
		throw new Refusal('name', `Keep the name to ${MAX_NAME} characters. This one has ${length}.`, { field: 'name' })
	}
	return name.trim()
}

export const requireApps = ({ appSelection, appCounts }) => {
	if (!appSelection || appCounts.apps + appCounts.categories === 0) {
		throw new Refusal('apps', 'Choose at least one app or category.', { field: 'apps' })
	}
}

/** @param {object} totals - The counts of all blocks together, with this block's new choice. */
export const requireWithinTokens = (totals) => {
	for (const [kind, words] of Object.entries(TOKEN_KINDS)) {
		if (totals[kind] > MAX_TOKENS) {
			const advice = kind === 'categories' ? 'Choose fewer.' : 'Choose a whole category instead: it counts as one.'
			throw new Refusal(
				'tokens',
				`That makes ${totals[kind]} ${words} across your blocks, and iOS can block ${MAX_TOKENS}. ${advice}`,
				{ field: 'apps' },
			)
		}
	}
}

export const requireRoomForBlock = (state) => {
	if (state.blocks.length >= MAX_BLOCKS) {
		throw new Refusal('tooManyBlocks', `You can have up to ${MAX_BLOCKS} blocks. Delete one to make room.`)
	}
}

/** Selections that share iOS's token limit with this block's. */
export const otherSelections = (state, blockId) =>
	state.blocks.filter((block) => block.id !== blockId && block.appSelection !== null).map((block) => block.appSelection)

/** The editor's values for a saved block, or for a new one given only `id` and `method`. */
export const formOf = ({ id, method, name = '', appSelection = null, appCounts = null }) => ({
	id,
	name,
	method,
	appSelection,
	appCounts,
	grant: null,
})
