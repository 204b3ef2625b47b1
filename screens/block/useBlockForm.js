import { useState } from 'react'
import { useSelector } from 'react-redux'

import { formOf } from '../../rules/blocks/form'
import { newBlockForm } from '../../store/blocks'
import { selectBlock, selectSetups } from '../../store/selectors'
import { METHOD_VIEWS } from '../keys/methodViews'

const EDITED = ['name', 'method', 'appSelection']

export const offeredMethods = () => Object.keys(METHOD_VIEWS).filter((method) => METHOD_VIEWS[method].isAvailable())

/** The editor's values. They start from this block's draft if it has one, whose code may already be printed. */
export const useBlockForm = (blockId) => {
	const block = useSelector((state) => selectBlock(state, blockId))
	const draft = useSelector(
		(state) => selectSetups(state).find((setup) => selectBlock(state, setup.blockId)?.id === blockId)?.form,
	)
	const [untouched] = useState(() => (block ? formOf(block) : newBlockForm(offeredMethods()[0])))
	const [form, setForm] = useState(draft ?? untouched)

	const hasDraft = draft?.id === form.id
	return {
		block,
		form,
		hasDraft,
		unsaved: hasDraft || EDITED.some((field) => form[field] !== untouched[field]),
		change: (fields) => setForm((before) => ({ ...before, ...fields })),
	}
}
