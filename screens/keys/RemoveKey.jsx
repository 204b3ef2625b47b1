import { useNavigation } from '@react-navigation/native'

import { deleteKey } from '../../store/keys'
import ConfirmDialog from '../../ui/ConfirmDialog'
import Row from '../../ui/Row'
import { showToast } from '../../ui/toast'
import { useDeletion } from '../refusals/useDeletion'

import { closeKeyScreens } from './keyRoutes'
import { keysText, keyTitle } from './keyText'

const RemoveKey = ({ block, blockKey, locked }) => {
	const navigation = useNavigation()
	const { ask, dialog } = useDeletion(async (dispatch) => {
		await dispatch(deleteKey(block.id, blockKey.hash))
		showToast('Key removed')
		closeKeyScreens(navigation)
	})
	const others = block.keys.filter((key) => key !== blockKey)

	return (
		<>
			<Row icon="trash-can" tone="danger" title="Remove" locked={locked} onPress={ask} />
			<ConfirmDialog
				title={`Remove “${keyTitle(block, blockKey)}”?`}
				message={`It will no longer unlock “${block.name}”. That leaves ${keysText(others)}.`}
				verb="Remove"
				{...dialog}
			/>
		</>
	)
}

export default RemoveKey
