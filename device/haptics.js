import { trigger } from 'react-native-haptic-feedback'

const FEEDBACK = {
	success: 'notificationSuccess',
	error: 'notificationError',
	commit: 'impactMedium',
	tap: 'selection',
}

export const haptic = (kind) => trigger(FEEDBACK[kind])
