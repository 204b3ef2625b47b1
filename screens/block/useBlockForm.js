import { useState } from 'react'
import { useSelector } from 'react-redux'

import { editsOf, formOf } from '../../rules/blocks/form'
import { editsWaiting } from '../../rules/keys/setups'
import { newBlockForm } from '../../store/blocks'
import { selectBlock, selectSetup } from '../../store/selectors'
import { METHOD_VIEWS } from '../keys/methodViews'

/** The methods that this device can use, and the one that the block already has. */
export const offeredMethods = (saved) =>
	Object.keys(METHOD_VIEWS).filter((method) => method === saved || METHOD_VIEWS[method].isAvailable())

/**
 * The editor's values. Only what the user changed is kept, over the block as it is now, since the screens that Edit
 * opens save at once. `unsaved` is false for values that wait with a QR set-up.
 *
 * @param {object} params - The editor's: the `blockId` to edit, and the `form` of a set-up that is taken up again.
 */
export const useBlockForm = ({ blockId, form: resumed }) => {
	const block = useSelector((state) => selectBlock(state, blockId))
	const [blank] = useState(() => ({ ...newBlockForm(offeredMethods()[0]), ...(resumed && { id: resumed.id }) }))
	const base = block ? formOf(block) : blank
	const [edits, setEdits] = useState(() => (resumed ? editsOf(base, resumed) : {}))
	const form = { ...base, ...edits }
	const setup = useSelector((state) => selectSetup(state, form.id))
	const waiting = setup?.form
	const differsFrom = (other) => Object.keys(editsOf(other, form)).length > 0
	// A change of method takes the place of the one that waits, so it takes up that one's edits, in plain sight.
	const takenUp = (fields) => (fields?.method && !edits.method ? editsWaiting(block, setup) : null)

	return {
		block,
		form,
		isNewMethod: !block || form.method !== base.method,
		hasSetup: Boolean(waiting),
		unsaved: differsFrom(base) && (!waiting || differsFrom(waiting)),
		change: (fields) => setEdits((before) => editsOf(base, { ...base, ...takenUp(fields), ...before, ...fields })),
	}
}
