import { isListening, listen, listenersOf } from './process'
import { host, soon } from './settle'
import { changed, failure, state } from './state'

const canStart = () => state.disk.permissions.camera === 'granted' && !state.live.faults.camera

/** Starts a scanner `{ onCode, onError, isTorchOn }`, and returns the function that stops it. */
export const startCamera = (scanner) => {
	const stop = listen('camera', scanner)
	if (!canStart()) {
		soon(() => {
			if (isListening('camera', scanner)) {
				stop()
				scanner.onError(failure('The camera could not start.'))
			}
		})
	}
	return stop
}

export const openScanner = () => (state.live.app?.foreground ? listenersOf('camera').at(-1) : null) ?? null

/** A code that is held up is seen in several frames running, unless the scanner stops first. */
export const showFrames = async (scanner, text, frames) => {
	for (let frame = 0; frame < frames && openScanner() === scanner; frame += 1) {
		scanner.onCode(text)
		changed()
		await host.turn()
	}
}
