import QrSetup from './QrSetup'
import QrUnlock from './QrUnlock'

export const qrView = {
	title: 'QR',
	icon: 'qrcode',
	summary: 'Scan a code. Free, but needs a printer or a second screen.',
	isAvailable: () => true,
	keyLine: 'Unlocks with your code',
	getSetup: () => QrSetup,
	getUnlock: () => QrUnlock,
}
