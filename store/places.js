import { putPlace, removePlace } from '../rules/places/edit'
import { offerNotifications } from './access'
import { apply } from './transact'

/** @param {object} choice - `{ radius, name }`, with a `fix` or typed `point` to move the centre. */
export const savePlace = (blockId, choice) => async (dispatch) => {
	await dispatch(apply((state, input, moment) => putPlace(state, blockId, input, moment), choice))
	dispatch(offerNotifications())
}

export const deletePlace = (blockId) => apply(removePlace, blockId)
