import LocationSetup from './LocationSetup'
import LocationUnlock from './LocationUnlock'
import { blockNowWarning } from './placeText'

export const locationView = {
	title: 'Location',
	icon: 'location-dot',
	summary: 'Blocks when you leave a place, until you are back. Nothing to carry. Needs location access.',
	isAvailable: () => true,
	blockNowWarning,
	getSetup: () => LocationSetup,
	getUnlock: () => LocationUnlock,
}
