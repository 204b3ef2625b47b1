import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useRef, useState } from 'react'

import { useAction } from '../../hooks/useAction'
import { exportCsv } from '../../store/exportCsv'

/** The bar moves in this many steps, so that ten years do not render it once for each week. */
const STEPS = 20

/** Runs an export. `progress` is null unless the file is being written, and `result` is that of a shared file. */
export const useExportRun = () => {
	const { run, busy, error, clearError } = useAction()
	const running = useRef(null)
	const [progress, setProgress] = useState(null)
	const [result, setResult] = useState(null)

	const cancel = useCallback(() => running.current?.abort(), [])
	useFocusEffect(useCallback(() => cancel, [cancel]))

	const start = (filter) => {
		run(async (dispatch) => {
			running.current = new AbortController()
			const onProgress = (fraction) => setProgress(Math.floor(fraction * STEPS) / STEPS)
			setResult(null)
			setProgress(0)
			const outcome = await dispatch(exportCsv(filter, { signal: running.current.signal, onProgress }))
			setResult(outcome.shared ? outcome : null)
		})
	}

	const reset = () => {
		cancel()
		clearError()
		setResult(null)
	}

	return { start, cancel, reset, busy, error, result, progress: busy && progress < 1 ? progress : null }
}
