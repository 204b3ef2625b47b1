import { canReadTags } from '../../../device/hardware'

import NfcSetup from './NfcSetup'
import NfcUnlock from './NfcUnlock'

export const nfcView = {
	title: 'NFC',
	icon: 'tag',
	summary: 'Tap a cheap sticker or card. Quickest, and hardest to copy.',
	isAvailable: () => canReadTags(),
	keyLine: 'Unlocks with your tag',
	getSetup: () => NfcSetup,
	getUnlock: () => NfcUnlock,
}
