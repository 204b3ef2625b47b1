import LocationSetup from './LocationSetup'
import LocationUnlock from './LocationUnlock'
import { blockNowWarning, statusOf } from './placeStatus'

export const locationView = {
	title: 'Location',
	icon: 'location-dot',
	summary: 'Blocks when you leave a place, until you are back. Nothing to carry. Needs location access.',
	isAvailable: () => true,
	keyLine: 'Unlocks when you return',
	statusOf,
	blockNowWarning,
	getSetup: () => LocationSetup,
	getUnlock: () => LocationUnlock,
}
