import { useEffect, useState } from 'react'
import { useDispatch, useSelector, useStore } from 'react-redux'

import { useAction } from '../../hooks/useAction'
import { isBlocking, methodOf } from '../../rules/blocks/state'
import { saveBlock } from '../../store/blocks'
import { discardSetup } from '../../store/codes'
import { selectBlock, selectMayChangeKeys, selectSetup } from '../../store/selectors'
import { dropProofs } from '../../store/unlocking'
import { showToast } from '../../ui/toast'
import { METHOD_VIEWS } from './methodViews'

import KeyLocked from './KeyLocked'

/**
 * A new code that was under way when the app closed may be printed by now, so its set-up goes on. A blocking block
 * resumes only if the draft itself was opened: a rename must not ask for the old key.
 */
const resumesNewKey = (setup, { form, resumed }, block) =>
	setup?.form.method === form.method && (resumed || !isBlocking(block))

const KeySetup = ({ navigation, route }) => {
	const { form } = route.params
	const dispatch = useDispatch()
	const store = useStore()
	const block = useSelector((state) => selectBlock(state, form.id))
	const mayReplace = useSelector((state) => !block || selectMayChangeKeys(state, block))
	const { run, busy, error } = useAction()
	// Fixed on opening, or saving would swap the page just before it closes.
	const [hasKey] = useState(Boolean(block) && methodOf(block) === form.method)
	const [replace, setReplace] = useState(
		() =>
			hasKey && (route.params.replace || resumesNewKey(selectSetup(store.getState(), form.id), route.params, block)),
	)

	// Any other draft belongs to the editor, which asks before it is discarded.
	useEffect(() => {
		if (replace)
			return navigation.addListener('beforeRemove', () => {
				dispatch(dropProofs())
				dispatch(discardSetup(form.id))
			})
	}, [replace, navigation, dispatch, form.id])

	const save = (evidence) =>
		run(async () => {
			await dispatch(saveBlock(form, evidence))
			navigation.popToTop()
			if (replace) showToast('The new key is in use')
		})

	if ((replace || !hasKey) && !mayReplace && !busy) return <KeyLocked block={block} replace={replace} />

	const Setup = METHOD_VIEWS[form.method].getSetup()
	return (
		<Setup
			form={form}
			saved={hasKey ? block : undefined}
			replace={replace}
			onReplace={() => setReplace(true)}
			onSave={save}
			busy={busy}
			error={error}
		/>
	)
}

export default KeySetup
