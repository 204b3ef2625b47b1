import { breathe } from '../../device/clock'
import { pickFile } from '../../device/filePicker'
import { utcOffsetAt } from '../../device/region'
import { requireSize, requireText } from '../../rules/import/file'
import { batchOf, countsOf, dropKnown, keepNew } from '../../rules/import/findings'
import { scanText } from '../../rules/import/scan'
import { fileSessions } from '../history/fileUnsaved'
import { openHistory } from '../history/readHistory'
import { transact } from '../transact'
import { reportingTrouble } from '../troubles'

const SESSIONS_AT_ONCE = 8000
/** Of the bar. The rest is for comparing with history. */
const SCANNING = 0.8

const takeText = (file) => async (dispatch) => {
	try {
		requireSize(file)
		const text = await file.readText()
		requireText(file, text)
		return text
	} finally {
		// Failing to tidy up must not hide what the file holds. The next launch tries again.
		await dispatch(reportingTrouble('tempFiles', file.remove))
	}
}

const scan = async (text, { signal, onProgress }) => {
	const steps = scanText(text, utcOffsetAt)
	while (!signal.aborted) {
		const { done, value } = steps.next()
		if (done) return value
		onProgress(value * SCANNING)
		await breathe()
	}
	return null
}

const dropKnownSessions = async (findings) => {
	let work = 0
	for (const count of keepNew(findings)) {
		work += count
		if (work > SESSIONS_AT_ONCE) {
			work = 0
			await breathe()
		}
	}
}

/**
 * Has the user pick a file, and finds out what importing it would add. Nothing is stored.
 *
 * @param {object} controls - An abort `signal`, `onPicked(name)` and `onProgress(fraction)`.
 * @returns {Promise<object|null>} `{ counts, batch }`, or null if the picker was cancelled or the signal aborted.
 */
export const examineFile = (controls) => async (dispatch) => {
	const { signal, onPicked, onProgress } = controls
	const file = await pickFile()
	if (file === null) return null
	onPicked(file.name)
	const findings = await scan(await dispatch(takeText(file)), controls)
	if (findings === null) return null

	const history = await dispatch(openHistory())
	let weeksDone = 0
	await history.visit(history.weeks, ({ unstruck, isNewer }) => {
		if (isNewer) {
			throw new Error('Part of your history was saved by a newer version of the app. Update the app to import.')
		}
		dropKnown(findings, unstruck)
		weeksDone += 1
		onProgress(SCANNING + ((1 - SCANNING) * weeksDone) / history.weeks.length)
		return !signal.aborted
	})
	await dropKnownSessions(findings)
	return signal.aborted ? null : { counts: countsOf(findings), batch: batchOf(findings) }
}

/**
 * Adds a batch from `examineFile` to history, and gives how many of its sessions are now there, which is fewer than all
 * if the signal was aborted. Doing it again, after a failure too, adds only the rest.
 */
export const importBatch =
	(batch, { signal, onProgress }) =>
	async (dispatch, getState, runtime) => {
		// Ids hold a serial number, and with this one past the file's, no later session can take an imported id.
		await dispatch(transact((state) => (state.serial < batch.serial ? { ...state, serial: batch.serial } : state)))
		let count = 0
		const contentOf = (week) => {
			const sessions = signal.aborted ? [] : batch.sessionsIn(week)
			count += sessions.length
			onProgress(count / batch.count)
			return { sessions, unsound: [] }
		}
		// The queue that files closed sessions and deletes all data.
		await runtime.inBackground(() => {
			const { live } = getState()
			if (live.erasing) {
				throw new Error('Your earlier data is still being deleted. Try again once that has finished.')
			}
			return fileSessions(live, { weeks: batch.weeks, contentOf })
		})
		// A new revision makes any screen that the user has moved on to read history again.
		await dispatch(transact((state) => ({ ...state, serial: state.serial + 1 })))
		return count
	}
