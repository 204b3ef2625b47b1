import { putSchedule, removeSchedule } from '../rules/schedules/edit'
import { offerNotifications } from './access'
import { newId } from './blocks'
import { apply } from './transact'

/** @param {object} form - `{ blockId, kind, weekdays, startMin, endMin, enabled }`, with an `id` to edit a saved one. */
export const saveSchedule = (form) => async (dispatch) => {
	await dispatch(apply(putSchedule, { ...form, id: form.id ?? newId() }))
	dispatch(offerNotifications())
}

export const deleteSchedule = (scheduleId) => apply(removeSchedule, scheduleId)
