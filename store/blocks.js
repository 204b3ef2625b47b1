import { randomHex, sha256 } from '../device/crypto'
import { countSelections, presentPicker } from '../device/screenTime'
import { formOf, otherSelections, requireWithinTokens } from '../rules/blocks/form'
import { endInEmergency, endWithKey, requireKey, startBlocking } from '../rules/blocks/blocking'
import { findBlock, placeOf, requireBlock } from '../rules/blocks/state'
import { checkForm, putBlock, removeBlock } from '../rules/blocks/edit'
import { Refusal } from '../rules/Refusal'
import { offerNotifications, requestAccess } from './access'
import { sweepSecrets } from './secrets'
import { keyProved, proofDropped } from './slices'
import { check, transact } from './transact'

export const newId = () => randomHex(6)

export const newBlockForm = (method) => formOf({ id: newId(), method })

const countWithOthers = (live, blockId, selection) =>
	countSelections([...otherSelections(live, blockId), selection].filter(Boolean))

/** Opens the system picker. Gives the form's new `{ appSelection, appCounts, grant }`, or null if it was cancelled. */
export const chooseApps = (form) => async (dispatch, getState) => {
	if (getState().phone.access !== 'granted' && (await dispatch(requestAccess())) !== 'granted') {
		throw new Refusal('noAccess', 'Blocking needs Screen Time access.', { field: 'apps' })
	}
	const { live } = getState()
	const isCurrent = form.grant === live.grant || form.appSelection === findBlock(live, form.id)?.appSelection
	const appSelection = await presentPicker(isCurrent ? form.appSelection : null)
	if (appSelection === null) {
		return null
	}
	requireWithinTokens(await countWithOthers(live, form.id, appSelection))
	return { appSelection, appCounts: await countSelections([appSelection]), grant: live.grant }
}

/** Rejects if the form could not be saved whatever its key. */
export const checkBlockForm = (form) => check((state) => checkForm(state, form))

/**
 * @param {object} [evidence] - NFC: `{ reads: [id, id] }`. QR: `{ scanned }`. Location: `{ fix, radius }`, or
 * `{ radius }` to keep the centre. Without it, a saved block keeps its key.
 */
export const saveBlock = (form, evidence) => async (dispatch, getState) => {
	const totals = await countWithOthers(getState().live, form.id, form.appSelection)
	await dispatch(
		transact((state, moment) => putBlock(state, { form, evidence, totals, sha256, proof: getState().proof }, moment)),
	)
	dispatch(proofDropped())
	dispatch(sweepSecrets())
	if (placeOf(findBlock(getState().live, form.id))) {
		dispatch(offerNotifications())
	}
}

export const deleteBlock = (blockId) => async (dispatch) => {
	await dispatch(transact((state) => removeBlock(state, blockId)))
	dispatch(sweepSecrets())
}

export const blockNow = (blockId) => transact((state, moment) => startBlocking(state, blockId, moment))

/** `scan` is a tag's id or a code's text. Rejects with code `wrongKey` if it is not this block's. */
export const unlock = (blockId, scan) =>
	transact((state, moment) => endWithKey(state, { blockId, scan, sha256 }, moment))

export const unlockInEmergency = (blockId, typed) =>
	transact((state, moment) => endInEmergency(state, { blockId, typed }, moment))

/** Shows that the user holds the old key, so that a blocking block can be given a new one. The session goes on. */
export const proveKey = (blockId, scan) => async (dispatch, getState) => {
	const block = requireBlock(getState().live, blockId)
	requireKey(block, scan, sha256)
	dispatch(keyProved({ blockId, keyHash: block.keyHash }))
}
