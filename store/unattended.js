import { taskFailed, taskSucceeded } from './slices'

/** Runs work that no screen waits for. It never rejects: a failure shows on Home until the same task succeeds. */
export const unattended = (task, work) => async (dispatch, getState) => {
	try {
		await work()
		if (task in getState().failures) {
			dispatch(taskSucceeded(task))
		}
	} catch (error) {
		dispatch(taskFailed({ task, message: error.message }))
	}
}
