import {
	ACCESSIBLE,
	getAllGenericPasswordServices,
	getGenericPassword,
	resetGenericPassword,
	setGenericPassword,
} from 'react-native-keychain'

import { failWith } from './parts/failure'

// The library keeps one item for each service, and lists those of every other library in the app too.
const PREFIX = 'physical-blocker.'
const UNREADABLE = 'Your saved codes could not be read. Try again in a moment.'

export const writeSecret = async (name, text) => {
	const options = { service: PREFIX + name, accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY }
	await setGenericPassword(name, text, options).catch(failWith('This phone could not keep a copy of the code.'))
}

/** Null only when there is no such item. A locked keychain rejects. */
export const readSecret = async (name) => {
	const item = await getGenericPassword({ service: PREFIX + name }).catch(failWith(UNREADABLE))
	return item ? item.password : null
}

export const removeSecret = async (name) => {
	await resetGenericPassword({ service: PREFIX + name }).catch(
		failWith('An old code could not be removed. Try again in a moment.'),
	)
}

export const listSecrets = async () => {
	const services = await getAllGenericPasswordServices({ skipUIAuth: true }).catch(failWith(UNREADABLE))
	return services.filter((service) => service.startsWith(PREFIX)).map((service) => service.slice(PREFIX.length))
}
