import { deleteBlock } from '../../store/blocks'
import Button from '../../ui/basics/Button'
import ConfirmDialog from '../../ui/ConfirmDialog'
import { showToast } from '../../ui/toast'
import { useDeletion } from '../refusals/useDeletion'

const DeleteBlock = ({ block, locked }) => {
	const { ask, dialog } = useDeletion(async (dispatch) => {
		await dispatch(deleteBlock(block.id))
		showToast('Block deleted')
	})

	return (
		<>
			<Button
				title="Delete block"
				icon={locked ? 'lock' : 'trash-can'}
				variant={locked ? 'outline' : 'dangerOutline'}
				onPress={ask}
			/>
			<ConfirmDialog
				title={`Delete “${block.name}”?`}
				message="Its keys and schedules go with it. Its past sessions stay in your history."
				verb="Delete"
				{...dialog}
			/>
		</>
	)
}

export default DeleteBlock
