import { NativeModules } from 'react-native'

import { notify, requestNotifications } from './notifications'

let authorizationStatus
const native = {
	addListener: () => {},
	removeListeners: () => {},
	requestPermission: async () => ({ authorizationStatus }),
	getNotificationSettings: async () => ({ authorizationStatus }),
	displayNotification: jest.fn(async () => {}),
}
NativeModules.NotifeeApiModule = native

const notice = { id: 'ended', title: 'Work', body: 'Unlocked' }

beforeEach(() => jest.clearAllMocks())

test('shows a banner with the app open', async () => {
	authorizationStatus = 1
	expect(await requestNotifications()).toBe(true)
	await notify(notice)

	expect(native.displayNotification.mock.lastCall[0]).toMatchObject({
		...notice,
		ios: { foregroundPresentationOptions: { banner: true, list: true } },
	})
})

test.each([-1, 0])('posts nothing with status %i', async (status) => {
	authorizationStatus = status
	expect(await requestNotifications()).toBe(false)
	await notify(notice)

	expect(native.displayNotification).not.toHaveBeenCalled()
})
