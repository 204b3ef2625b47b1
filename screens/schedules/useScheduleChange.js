import { useEffect } from 'react'
import { useSelector } from 'react-redux'

import { needsKeyToReplace } from '../../rules/schedules/edit'
import { selectBlock, selectProofs, selectSchedules } from '../../store/selectors'
import { useChange } from '../refusals/useChange'

/** Whether a saved schedule cannot be turned off, shortened or deleted without the key. */
export const selectIsGuarded = (state, scheduleId) => {
	const saved = selectSchedules(state).find(({ id }) => id === scheduleId)
	return Boolean(saved) && needsKeyToReplace(selectBlock(state, saved.blockId), saved, undefined, selectProofs(state))
}

/** `useChange` for one schedule. Its refusal also goes when its window ends while the block stays on. */
export const useScheduleChange = (scheduleId) => {
	const change = useChange()
	const isGuarded = useSelector((state) => selectIsGuarded(state, scheduleId))
	const { offer, clearError } = change
	const isStale = Boolean(offer) && !isGuarded
	useEffect(() => {
		if (isStale) clearError()
	}, [isStale, clearError])
	return { ...change, isGuarded }
}
