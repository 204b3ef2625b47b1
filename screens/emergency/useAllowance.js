import { shallowEqual, useSelector } from 'react-redux'

import { dayText, timeText } from '../../helpers/timeText'
import { allowanceAt } from '../../rules/emergency'
import { dayOf } from '../../rules/time/units'
import { offsetAt } from '../../rules/time/zone'

const selectAllowance = ({ live, phone }) => {
	const { left, refreshAt } = allowanceAt(live.emergency, live.at)
	const offset = offsetAt(phone.zone, refreshAt)
	const day = dayOf(refreshAt, offset)
	// On the day itself, the date alone would read as if it had already come.
	const isToday = day === dayOf(live.at, offsetAt(phone.zone, live.at))
	const time = isToday ? ` at ${timeText(refreshAt, offset, phone.uses24Hour)}` : ''
	return { left, refreshDate: dayText(day) + time }
}

/** `{ left, refreshDate }`: the emergency unblocks that remain, and when they refresh, as text. */
export const useAllowance = () => useSelector(selectAllowance, shallowEqual)
