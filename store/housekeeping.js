import { clearTempFiles } from '../device/files'
import storage from '../device/storage'
import { raiseAlert } from '../rules/alerts'
import { fileOutbox } from './history/fileOutbox'
import { sweepSecrets } from './secrets'
import { transact } from './transact'
import { unattended } from './unattended'

const finishErasing = () => async (dispatch, _getState, runtime) => {
	await storage.removeMany(await storage.getAllKeys())
	runtime.backup.forget()
	await dispatch(sweepSecrets())
	await clearTempFiles()
	await dispatch(transact((state) => ({ ...state, erasing: false })))
}

/** Tells the user, once, if the app's own copy was gone or damaged and the plan has stood in for it. */
const reportRecovery = () => async (dispatch, _getState, runtime) => {
	const { status } = await runtime.backup.read()
	const { rev, blocks } = runtime.opened
	const wasLost = rev > 0 && (status === 'damaged' || (status === 'missing' && blocks.length > 0))
	if (wasLost) {
		await dispatch(transact((state) => raiseAlert(state, 'recovered')))
	}
}

/**
 * Brings the app's own storage up to the last plan: the copy of the live state, then history. The plan holds all of it
 * meanwhile, and each step can be repeated, so a kill or a failure here loses nothing.
 */
export const keepHouse = () => (dispatch, _getState, runtime) =>
	runtime.inBackground(() =>
		dispatch(
			unattended('storage', async () => {
				if (runtime.sent.erasing) {
					await dispatch(finishErasing())
					runtime.isBackupChecked = true
				}
				if (!runtime.isBackupChecked) {
					await dispatch(reportRecovery())
					runtime.isBackupChecked = true
				}
				const state = runtime.sent
				await runtime.backup.write(state, runtime.opened.rev)
				if (state.outbox.length > 0) {
					await fileOutbox(state)
					const filed = new Set(state.outbox.map(({ id }) => id))
					await dispatch(transact((live) => ({ ...live, outbox: live.outbox.filter(({ id }) => !filed.has(id)) })))
				}
			}),
		),
	)
