import { failure } from './failure'

const MESSAGES = {
	cancelled: 'The scan was cancelled.',
	timeout: 'No tag was found in time. Hold it near the top of the phone.',
	busy: 'The NFC reader is busy. Try again in a moment, and restart the phone if it stays busy.',
	lost: 'The tag moved away too soon. Hold it still near the top of the phone.',
	failed: 'The tag could not be read. Keep it clear of metal and other cards, and try again.',
}

/** Why a tag was not read. */
export const readFailure = (code, cause) => failure(MESSAGES[code], { code, cause })
