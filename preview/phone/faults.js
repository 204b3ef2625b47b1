import { after } from './clock'
import { state } from './state'

/** Every fault with the values that it takes. Null or false clears one. */
const FAULTS = {
	callbacks: ['lost', 'late', 'doubled'],
	regionEvents: ['lost', 'late', 'doubled'],
	storageDelay: 'seconds',
	accessDelay: 'seconds',
	storageReads: [true],
	storageFileReads: [true],
	storageWrites: [true],
	planReads: [true],
	planWrites: [true],
	memoryReads: [true],
	wakeUps: [true],
	regions: [true],
	keychain: [true],
	diskFull: [true],
	beforeFirstUnlock: [true],
	camera: [true],
	readerBusy: [true],
	readerSilent: [true],
	noFixes: [true],
	shareDismissed: [true],
}

export const setFault = (name, value) => {
	const allowed = FAULTS[name]
	if (!allowed || (value && !(allowed === 'seconds' ? value > 0 : allowed.includes(value)))) {
		throw new Error(`The phone has no fault ${name} = ${value}.`)
	}
	state.live.faults[name] = value || null
}

/** Hands an event of iOS's to its receiver as the fault dictates. */
export const deliver = (fault, lateBy, receive) => {
	if (fault === 'late') {
		after(lateBy, receive)
	} else if (fault !== 'lost') {
		receive()
		if (fault === 'doubled') {
			receive()
		}
	}
}
