import { state } from './state'

const YES_OR_NO = ['granted', 'denied']

export const PERMISSIONS = {
	screenTime: YES_OR_NO,
	camera: YES_OR_NO,
	location: ['always', 'whenInUse', 'approximate', 'denied', 'servicesOff'],
	notifications: YES_OR_NO,
	photos: YES_OR_NO,
}

/** iOS prompts once; after that the answer stands until it is changed in Settings. */
export const prompt = (name) => {
	const { permissions, answers } = state.disk
	if (permissions[name] === 'notAsked') {
		permissions[name] = answers[name]
	}
	return permissions[name]
}
