import { useState } from 'react'

import { untilText } from '../../helpers/untilText'
import Button from '../../ui/basics/Button'
import ConfirmDialog from '../../ui/ConfirmDialog'

const DeleteSchedule = ({ block, locked, onDelete }) => {
	const [asking, setAsking] = useState(false)
	// Once such a schedule has started, its session no longer depends on it.
	const goesOn = block.holds.untilKey && !locked ? ` “${block.name}” stays on until ${untilText(block, null)}.` : ''
	return (
		<>
			<Button
				title="Delete schedule"
				icon={locked ? 'lock' : 'trash-can'}
				variant={locked ? 'outline' : 'dangerOutline'}
				onPress={() => setAsking(true)}
			/>
			<ConfirmDialog
				danger
				visible={asking}
				icon="trash-can"
				title="Delete this schedule?"
				message={`Its block and its history stay.${goesOn}`}
				verb="Delete"
				onConfirm={() => {
					setAsking(false)
					onDelete()
				}}
				onCancel={() => setAsking(false)}
			/>
		</>
	)
}

export default DeleteSchedule
