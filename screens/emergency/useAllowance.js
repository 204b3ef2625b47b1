import { shallowEqual, useSelector } from 'react-redux'

import { dayText, timeText } from '../../helpers/timeText'
import { dayOf } from '../../rules/time/units'
import { offsetAt } from '../../rules/time/zone'
import { selectAllowance, selectToday, selectUses24Hour, selectZone } from '../../store/selectors'

export const selectAllowanceText = (state) => {
	const { left, refreshAt } = selectAllowance(state)
	const offset = offsetAt(selectZone(state), refreshAt)
	const day = dayOf(refreshAt, offset)
	// On the day itself, the date alone would read as if it had already come.
	const isToday = day === selectToday(state)
	const time = isToday ? ` at ${timeText(refreshAt, offset, selectUses24Hour(state))}` : ''
	return { left, refreshDate: dayText(day) + time }
}

/** `{ left, refreshDate }`: the emergency unblocks that remain, and when they refresh, as text. */
export const useAllowance = () => useSelector(selectAllowanceText, shallowEqual)
