import notifee, { AuthorizationStatus } from '@notifee/react-native'

import { failWith } from './parts/failure'

const isAllowed = ({ authorizationStatus }) => authorizationStatus >= AuthorizationStatus.AUTHORIZED

export const requestNotifications = () =>
	notifee
		.requestPermission({ alert: true, sound: true, badge: false, carPlay: false })
		.then(isAllowed, failWith('iOS could not ask about notifications. You can allow them in Settings.'))

/** Shows a banner with the app open too. Having declined notifications is a choice, not a failure. */
export const notify = async ({ id, title, body }) => {
	if (!isAllowed(await notifee.getNotificationSettings())) return
	await notifee
		.displayNotification({ id, title, body })
		.catch(failWith('A notification could not be shown. Check that Settings allows them.'))
}
