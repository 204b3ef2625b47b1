import { openSettings } from '../device/lifecycle'

import { showToast } from './toast'

/** The props of a button or link that leads to this app's page in iOS's Settings. */
export const OPEN_SETTINGS = {
	title: 'Open Settings',
	icon: 'gear',
	onPress: async () => {
		try {
			await openSettings()
		} catch (error) {
			showToast(error.message, 'error')
		}
	},
}
