import { useState } from 'react'
import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native'

import { useAction } from '../../hooks/useAction'
import { discardSetup } from '../../store/codes'
import ConfirmDialog from '../../ui/ConfirmDialog'
import ErrorStrip from '../../ui/ErrorStrip'

/** Asks before the editor is left with unsaved input. Saving and unlocking close it from further on, and do not ask. */
const LeaveQuestion = ({ blockId, unsaved, hasDraft }) => {
	const navigation = useNavigation()
	const [leaving, setLeaving] = useState(null)
	const { run, busy, error } = useAction()
	usePreventRemove(useIsFocused() && unsaved, ({ data }) => setLeaving(data.action))

	const leave = async () => {
		if (!hasDraft || (await run(discardSetup(blockId)))) navigation.dispatch(leaving)
	}

	return (
		<ConfirmDialog
			visible={leaving !== null}
			danger
			icon="pen"
			title="Discard your changes?"
			message={hasDraft ? 'The new code will not work, even if you have printed it.' : 'They have not been saved.'}
			busy={busy}
			verb="Discard"
			onConfirm={leave}
			onCancel={() => setLeaving(null)}
		>
			<ErrorStrip error={error} />
		</ConfirmDialog>
	)
}

export default LeaveQuestion
