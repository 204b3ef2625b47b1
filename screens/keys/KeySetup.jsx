import { useEffect, useState } from 'react'
import { useDispatch, useSelector, useStore } from 'react-redux'

import { useAction } from '../../hooks/useAction'
import { findBlock, isBlocking } from '../../rules/blocks/state'
import { mayReplaceKey } from '../../rules/keys/kinds'
import { saveBlock } from '../../store/blocks'
import { abandonNewKey } from '../../store/codes'
import { showToast } from '../../ui/toast'
import { METHOD_VIEWS } from '../methods/methodViews'

import KeyLocked from './KeyLocked'

/**
 * A new code that was under way when the app closed may be printed by now, so its set-up goes on. A blocking block
 * resumes only if the draft itself was opened: a rename must not ask for the old key.
 */
const resumesNewKey = ({ draft }, form, block) =>
	draft?.id === form.id && draft.method === form.method && (form === draft || !isBlocking(block))

const KeySetup = ({ navigation, route }) => {
	const { form } = route.params
	const dispatch = useDispatch()
	const store = useStore()
	const block = useSelector((state) => findBlock(state.live, form.id))
	const mayReplace = useSelector((state) => mayReplaceKey(findBlock(state.live, form.id), state.proof))
	const { run, busy, error } = useAction()
	// Fixed on opening, or saving would swap the page just before it closes.
	const [hasKey] = useState(block?.method === form.method)
	const [replace, setReplace] = useState(
		() => hasKey && (route.params.replace || resumesNewKey(store.getState().live, form, block)),
	)

	// Any other draft belongs to the editor, which asks before it is discarded.
	useEffect(() => {
		if (replace) return navigation.addListener('beforeRemove', () => dispatch(abandonNewKey(form.id)))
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
