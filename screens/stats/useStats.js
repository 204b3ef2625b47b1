import { useEffect, useReducer, useRef, useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { now, setTimer } from '../../device/clock'
import { useInView } from '../../hooks/useInView'
import { isBlocking } from '../../rules/blocks/state'
import { MINUTE } from '../../rules/time/units'
import { openHistory, readStats } from '../../store/history/readHistory'
import { selectLive } from '../../store/selectors'

/** Two or three screens of rows. */
const PAGE = 30

/** Reads on from `weeks` (newest first) to older ones, a week at a time, so that years cost no more than days. */
const readOlder = async (history, weeks, backToWeek = Infinity) => {
	const read = [...weeks]
	let count = 0
	for (let index = history.weeks.length - 1 - weeks.length; index >= 0; index -= 1) {
		const week = history.weeks[index]
		if (count >= PAGE && week < backToWeek) break
		await history.visit([week], (older) => {
			read.push(older)
			count += older.sessions.length
		})
	}
	return read
}

const readAfresh = (backToWeek) => async (dispatch) => {
	const at = now()
	const history = await dispatch(openHistory())
	const stats = await dispatch(readStats(at, history))
	return { at, stats, history, weeks: await readOlder(history, [], backToWeek) }
}

/**
 * The figures and the newest history, read on focus and at each change of the live state while in view. `stats` is null
 * until it is up to date. `weeks` is null until the first read, and then stays, so that the list keeps its place.
 */
export const useStats = () => {
	const dispatch = useDispatch()
	const inView = useInView()
	const live = useSelector((state) => (inView ? selectLive(state) : null))
	const [shown, setShown] = useState(null)
	const [error, setError] = useState(null)
	const [reads, readAgain] = useReducer((count) => count + 1, 0)
	// How far the user has scrolled, which a refresh must reach again.
	const oldestWeek = useRef()
	const isExtending = useRef(false)

	useEffect(() => {
		if (!live) return
		let isWanted = true
		dispatch(readAfresh(oldestWeek.current)).then(
			(read) => {
				if (!isWanted) return
				setShown({ ...read, live })
				setError(null)
			},
			(failure) => isWanted && setError(failure),
		)
		// An open session grows, and can make today count, with no change of state.
		const cancelTimer = live.blocks.some(isBlocking) ? setTimer(MINUTE, readAgain) : null
		return () => {
			isWanted = false
			cancelTimer?.()
		}
	}, [dispatch, live, reads])

	const hasOlder = shown !== null && shown.weeks.length < shown.history.weeks.length

	const loadOlder = async () => {
		if (!hasOlder || isExtending.current) return
		isExtending.current = true
		try {
			const weeks = await readOlder(shown.history, shown.weeks)
			oldestWeek.current = weeks.at(-1).week
			setShown((latest) => (latest === shown ? { ...shown, weeks } : latest))
		} catch (failure) {
			setError(failure)
		} finally {
			isExtending.current = false
		}
	}

	return {
		at: shown?.at,
		stats: shown && (!live || shown.live === live) ? shown.stats : null,
		weeks: shown?.weeks ?? null,
		hasOlder,
		error,
		loadOlder,
		retry: () => {
			setError(null)
			readAgain()
		},
	}
}
