import { useState } from 'react'
import { useNavigation } from '@react-navigation/native'

import { useAction } from '../../hooks/useAction'
import { Route } from '../../routes'
import { isBlocking } from '../../rules/blocks/state'
import { deleteBlock } from '../../store/blocks'
import Button from '../../ui/basics/Button'
import ConfirmDialog from '../../ui/ConfirmDialog'
import ErrorStrip from '../../ui/ErrorStrip'
import { showToast } from '../../ui/toast'

const WHAT_GOES = 'Its schedules go with it. Its past sessions stay in your history.'

const DeleteBlock = ({ block }) => {
	const navigation = useNavigation()
	const [asking, setAsking] = useState(false)
	const { run, busy, error, clearError } = useAction()

	const close = () => {
		setAsking(false)
		clearError()
	}

	const confirm = async () => {
		if (isBlocking(block)) {
			close()
			navigation.navigate(Route.UNLOCK, { blockId: block.id, purpose: 'delete' })
		} else if (await run(deleteBlock(block.id))) {
			showToast('Block deleted')
		}
	}

	return (
		<>
			<Button title="Delete block" icon="trash-can" variant="dangerOutline" onPress={() => setAsking(true)} />
			<ConfirmDialog
				visible={asking}
				danger
				icon="trash-can"
				title={`Delete “${block.name}”?`}
				message={isBlocking(block) ? `It is blocking, so you unlock it first. ${WHAT_GOES}` : WHAT_GOES}
				busy={busy}
				verb="Delete"
				onConfirm={confirm}
				onCancel={close}
			>
				<ErrorStrip error={error} purpose="delete" onUnlock={close} />
			</ConfirmDialog>
		</>
	)
}

export default DeleteBlock
