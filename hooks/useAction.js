import { useCallback, useRef, useState } from 'react'
import { useDispatch } from 'react-redux'

/**
 * Runs what a button does. `run` takes a thunk, or any function of `(dispatch, getState)`, and resolves to whether it
 * succeeded. It never rejects: a failure becomes `error`. A call while another runs does nothing and gives false.
 */
export const useAction = () => {
	const dispatch = useDispatch()
	// A second tap can arrive before `busy` has rendered.
	const running = useRef(false)
	const [busy, setBusy] = useState(false)
	const [error, setError] = useState(null)

	const run = useCallback(
		async (thunk) => {
			if (running.current) return false
			running.current = true
			setBusy(true)
			setError(null)
			try {
				await dispatch(thunk)
				return true
			} catch (failure) {
				setError(failure)
				return false
			} finally {
				running.current = false
				setBusy(false)
			}
		},
		[dispatch],
	)

	const clearError = useCallback(() => setError(null), [])

	return { run, busy, error, clearError }
}
