import { useState } from 'react'

import { deletePlace } from '../../store/places'
import Button from '../../ui/basics/Button'
import ConfirmDialog from '../../ui/ConfirmDialog'
import ErrorStrip from '../../ui/ErrorStrip'
import { useChange } from '../refusals/useChange'

import { placeName } from './placeText'

const RemovePlace = ({ block, onRemoved }) => {
	const [asking, setAsking] = useState(false)
	const { run, busy, error, offer, cancel } = useChange()
	const remove = () =>
		run(async (dispatch) => {
			await dispatch(deletePlace(block.id))
			onRemoved()
		})
	return (
		<>
			<Button title="Remove place" icon="trash-can" variant="dangerOutline" onPress={() => setAsking(true)} />
			<ConfirmDialog
				visible={asking}
				danger
				icon="location-dot"
				title="Remove this place?"
				message={`Arriving at ${placeName(block)} will no longer start “${block.name}”.`}
				verb="Remove"
				busy={busy}
				onConfirm={remove}
				onCancel={() => {
					setAsking(false)
					cancel()
				}}
			>
				<ErrorStrip error={error} action={offer} />
			</ConfirmDialog>
		</>
	)
}

export default RemovePlace
