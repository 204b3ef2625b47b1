import { requestLocationAccess } from '../device/location'
import { requestNotifications } from '../device/notifications'
import { requestAuthorization } from '../device/screenTime'
import { sync } from './transact'
import { reportingTrouble } from './troubles'

const ask = (request) => async (dispatch) => {
	const answer = await request()
	await dispatch(sync())
	return answer
}

/** Asks for Screen Time access, and gives `granted` or `denied`. */
export const requestAccess = () => ask(requestAuthorization)

/** Asks for When In Use and then Always, and gives the resulting `phone.location`. */
export const requestLocation = () => ask(requestLocationAccess)

/** For when a block can first start or end by itself. iOS asks only once, and nothing waits for the answer. */
export const offerNotifications = () => reportingTrouble('notifications', requestNotifications)
