import { useCallback, useEffect, useRef, useState } from 'react'

import { useAction } from './useAction'
import { useInView } from './useInView'

/** The bar moves in this many steps, so that ten years do not render it once for each week. */
const STEPS = 20

/**
 * A long action with `progress` and `cancel`. `start` takes a function of `(dispatch, { signal, onProgress })`.
 * `progress` is null until the job first reports it, and again once it is over.
 */
export const useJob = () => {
	const { run, busy, error, clearError } = useAction()
	const running = useRef(null)
	const [progress, setProgress] = useState(null)
	const cancel = useCallback(() => running.current?.abort(), [])

	// Freeing storage, or mending a file, means leaving the screen. What failed before that may no longer be true.
	const inView = useInView()
	useEffect(() => (inView ? clearError : undefined), [inView, clearError])

	const start = (job) => {
		run(async (dispatch) => {
			running.current = new AbortController()
			const onProgress = (fraction) => setProgress(Math.floor(fraction * STEPS) / STEPS)
			try {
				await job(dispatch, { signal: running.current.signal, onProgress })
			} finally {
				setProgress(null)
			}
		})
	}

	return { start, cancel, clearError, busy, error, progress }
}
