import { useState } from 'react'
import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native'

import ConfirmDialog from './ConfirmDialog'

/** The Back button and iOS's drag from the edge. Saving closes a screen by other actions. */
const BY_USER = ['GO_BACK', 'POP']

/** Asks before the user goes back from something `unsaved`. Other props reword the dialog. */
const LeaveQuestion = ({ unsaved, ...words }) => {
	const navigation = useNavigation()
	const [leaving, setLeaving] = useState(null)
	usePreventRemove(useIsFocused() && unsaved, ({ data: { action } }) =>
		BY_USER.includes(action.type) ? setLeaving(action) : navigation.dispatch(action),
	)

	return (
		<ConfirmDialog
			visible={leaving !== null}
			danger
			icon="pen"
			title="Discard your changes?"
			message="They have not been saved."
			verb="Discard"
			onConfirm={() => navigation.dispatch(leaving)}
			onCancel={() => setLeaving(null)}
			{...words}
		/>
	)
}

export default LeaveQuestion
