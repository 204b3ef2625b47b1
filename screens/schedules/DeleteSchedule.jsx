import { useState } from 'react'

import Button from '../../ui/basics/Button'
import ConfirmDialog from '../../ui/ConfirmDialog'

import { staysOnText } from './scheduleText'

const DeleteSchedule = ({ block, locked, onDelete }) => {
	const [asking, setAsking] = useState(false)
	const staysOn = !locked && staysOnText(block)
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
				message={`Its block and its history stay.${staysOn ? ` ${staysOn}` : ''}`}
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
