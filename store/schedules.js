import { putSchedule, removeSchedule } from '../rules/schedules/edit'
import { offerNotifications } from './access'
import { newId } from './blocks'
import { transact } from './transact'

/** @param {object} form - `{ blockId, weekdays, startMin, endMin, enabled }`, with an `id` to edit a saved schedule. */
export const saveSchedule = (form) => async (dispatch) => {
	const schedule = { ...form, id: form.id ?? newId() }
	await dispatch(transact((state, moment) => putSchedule(state, schedule, moment)))
	dispatch(offerNotifications())
}

export const deleteSchedule = (scheduleId) => transact((state, moment) => removeSchedule(state, scheduleId, moment))
