import { selectTrouble } from './selectors'
import { taskFailed, taskSucceeded } from './slices'

/** Runs work that no screen waits for. It never rejects: a failure shows on Home until the same task succeeds. */
export const reportingTrouble = (code, work) => async (dispatch, getState) => {
	try {
		await work()
		if (selectTrouble(getState(), code)) {
			dispatch(taskSucceeded(code))
		}
	} catch (error) {
		dispatch(taskFailed({ code, message: error.message }))
	}
}
