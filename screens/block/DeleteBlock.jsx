import { useState } from 'react'

import { deleteBlock } from '../../store/blocks'
import Button from '../../ui/basics/Button'
import ConfirmDialog from '../../ui/ConfirmDialog'
import ErrorStrip from '../../ui/ErrorStrip'
import { showToast } from '../../ui/toast'
import { useChange } from '../refusals/useChange'

const DeleteBlock = ({ block, locked }) => {
	const [asking, setAsking] = useState(false)
	const { run, busy, error, offer, cancel } = useChange()

	const remove = () =>
		run(async (dispatch) => {
			await dispatch(deleteBlock(block.id))
			showToast('Block deleted')
		})
	const close = () => {
		setAsking(false)
		cancel()
	}

	return (
		<>
			<Button
				title="Delete block"
				icon={locked ? 'lock' : 'trash-can'}
				variant={locked ? 'outline' : 'dangerOutline'}
				onPress={() => setAsking(true)}
			/>
			<ConfirmDialog
				visible={asking}
				danger
				icon="trash-can"
				title={`Delete “${block.name}”?`}
				message="Its keys and schedules go with it. Its past sessions stay in your history."
				busy={busy}
				verb="Delete"
				onConfirm={remove}
				onCancel={close}
			>
				<ErrorStrip error={error} action={offer} />
			</ConfirmDialog>
		</>
	)
}

export default DeleteBlock
