import NfcManager, { NfcError, NfcTech } from 'react-native-nfc-manager'

import { setTimer } from './clock'
import { readFailure } from './parts/readFailure'

// While its sheet closes, iOS refuses a new session as busy, or accepts it and never answers.
const SETTLE_SECONDS = 1
const CLOSE_SECONDS = 5
const TRIES = 4

let ready = Promise.resolve()
let stopCurrent = null

const pause = (seconds) => new Promise((resolve) => setTimer(seconds, resolve))

/** The library's errors have empty messages, except its own refusal of a second session. */
const codeOf = (error) => {
	if (error instanceof NfcError.UserCancel) return 'cancelled'
	if (error instanceof NfcError.Timeout) return 'timeout'
	if (error instanceof NfcError.SystemBusy || error.message === 'Duplicated registration') return 'busy'
	if (error instanceof NfcError.TagConnectionLost || error instanceof NfcError.TagNotConnected) return 'lost'
	return 'failed'
}

const scan = async (prompt, isWanted, tries = TRIES) => {
	if (!isWanted()) throw readFailure('cancelled')
	let tag
	try {
		const technologies = [NfcTech.MifareIOS, NfcTech.Iso15693IOS, NfcTech.IsoDep]
		await NfcManager.requestTechnology(technologies, { alertMessage: prompt })
		tag = await NfcManager.getTag({ readNdef: false })
	} catch (error) {
		const code = codeOf(error)
		if (code !== 'busy' || tries === 1) throw readFailure(code, error)
		await pause(SETTLE_SECONDS)
		return scan(prompt, isWanted, tries - 1)
	}
	// An empty reply means that no tag is connected any more, not that the tag has no id.
	if (!tag.tech) throw readFailure('lost')
	return tag.id
}

/** Cancelling never rejects, but a session that iOS has not answered never confirms it either. */
const release = async () => {
	await Promise.race([NfcManager.cancelTechnologyRequest(), pause(CLOSE_SECONDS)])
	await pause(SETTLE_SECONDS)
}

/** Answers as soon as the tag is read. It is the next read that waits for iOS's sheet to close. */
export const readTag = async (prompt) => {
	if (stopCurrent) throw readFailure('busy')
	let stop
	const isWanted = () => stopCurrent === stop
	const reading = new Promise((resolve, reject) => {
		stop = () => reject(readFailure('cancelled'))
		ready.then(() => scan(prompt, isWanted)).then(resolve, reject)
	})
	stopCurrent = stop
	ready = Promise.all([ready, reading.then(release, release)])
	try {
		return await reading
	} finally {
		if (isWanted()) stopCurrent = null
	}
}

export const stopReading = async () => {
	stopCurrent?.()
	stopCurrent = null
}
