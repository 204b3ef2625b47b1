import { useCallback, useEffect, useMemo, useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { previewExport, readOutline } from '../../store/exportPreview'
import { selectRevision } from '../../store/selectors'

/** The result of the latest `read(signal)` thunk to finish. The one before stays on screen until then. */
const useLatest = (read, onError) => {
	const dispatch = useDispatch()
	const [value, setValue] = useState(null)
	useEffect(() => {
		if (!read) return
		const controller = new AbortController()
		const { signal } = controller
		dispatch(read(signal)).then(
			(result) => signal.aborted || setValue(result),
			(error) => signal.aborted || onError(error),
		)
		return () => controller.abort()
	}, [dispatch, read, onError])
	return value
}

/** The `outline` of history and the filter's `preview`, each null until it is known. */
export const useExportPreview = (filter) => {
	const rev = useSelector(selectRevision)
	const [attempt, setAttempt] = useState(0)
	const [error, setError] = useState(null)

	// A session can open or close only with a new revision, so nothing else reads history again.
	// eslint-disable-next-line react-hooks/exhaustive-deps
	const read = useCallback((signal) => readOutline(signal), [rev, attempt])
	const outline = useLatest(read, setError)
	const preview = useLatest(
		useMemo(() => outline && (() => previewExport(outline, filter)), [outline, filter]),
		setError,
	)

	const retry = () => {
		setError(null)
		setAttempt(attempt + 1)
	}

	return { outline, preview, error, retry }
}
