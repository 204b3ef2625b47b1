import { produce } from 'immer'

import { dropAlert } from '../alerts'
import { cleanName, requireApps, requireRoomForBlock, requireWithinTokens } from './form'
import { findBlock, hasApps, isBlocking, requireBlock } from './state'
import { NO_HOLDS } from '../enforcer/holds'
import { mayReplaceKey } from '../keys/kinds'
import { METHODS, NO_KEY } from '../methods'
import { Refusal, whileBlocking } from '../Refusal'

/** Refuses an editor's form that could not be saved whatever its key. The editor also asks before key set-up. */
export const checkForm = (state, form) => {
	const saved = findBlock(state, form.id)
	if (!saved) {
		requireRoomForBlock(state)
	}
	cleanName(form.name)
	requireApps(form)
	const hasNewApps = form.appSelection !== saved?.appSelection
	if (saved && isBlocking(saved) && hasNewApps) {
		throw whileBlocking(saved, 'change its apps')
	}
	if (saved && isBlocking(saved) && form.method !== saved.method) {
		throw whileBlocking(saved, 'change its unlock method')
	}
	if (hasNewApps && (state.grant === null || form.grant !== state.grant)) {
		throw new Refusal('apps', 'Screen Time access was turned off after you chose these apps. Choose them again.', {
			field: 'apps',
		})
	}
}

const keyFieldsFor = (state, { form, evidence, proof, sha256 }, moment) => {
	const saved = findBlock(state, form.id)
	if (!evidence && saved?.method === form.method) {
		return {}
	}
	if (!mayReplaceKey(saved, proof)) {
		throw whileBlocking(saved, METHODS[saved.method].keyText ? 'replace its key' : 'change its place')
	}
	const context = { ...moment, saved, sha256, draft: state.draft, blockId: form.id }
	return { ...NO_KEY, ...METHODS[form.method].confirm(evidence ?? {}, context) }
}

/**
 * Creates or edits a block.
 *
 * @param {object} edit
 * @param {object} edit.form - The editor's values.
 * @param {object} [edit.evidence] - What key set-up gathered. Without it a saved block keeps its key.
 * @param {object} edit.totals - Token counts of all blocks together, this one included.
 * @param {object} [edit.proof] - That the old key was scanned.
 */
export const putBlock = (before, edit, moment) => {
	const { id, method, name, appSelection, appCounts } = edit.form
	checkForm(before, edit.form)
	requireWithinTokens(edit.totals)
	const keyFields = keyFieldsFor(before, edit, moment)

	const after = produce(before, (state) => {
		if (!findBlock(state, id)) {
			state.blocks.push({ id, createdAt: moment.now, holds: NO_HOLDS, session: null, lastEnd: null, today: null })
		}
		const block = findBlock(state, id)
		Object.assign(block, keyFields, { method, appSelection, appCounts, name: cleanName(name), updatedAt: moment.now })
		// A new place is centred on the user, and a block that has left its place behind is not away from it.
		if (edit.evidence?.fix || block.radiusM === null) {
			block.holds = { ...block.holds, side: 'inside' }
		}
		if (state.draft?.id === id) {
			state.draft = null
		}
	})
	return after.blocks.every(hasApps) ? dropAlert(after, 'accessLost') : after
}

export const removeBlock = (state, blockId) => {
	const block = requireBlock(state, blockId)
	if (isBlocking(block)) {
		throw whileBlocking(block, 'delete it')
	}
	return {
		...state,
		blocks: state.blocks.filter(({ id }) => id !== blockId),
		schedules: state.schedules.filter((schedule) => schedule.blockId !== blockId),
		draft: state.draft?.id === blockId ? null : state.draft,
	}
}
