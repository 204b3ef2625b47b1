import { shallowEqual, useSelector } from 'react-redux'

import { standingOf } from '../../rules/schedules/standing'
import { selectBlock, selectLive, selectMoment } from '../../store/selectors'

import { standingNote } from './scheduleText'

/** Whether a saved schedule is running or cannot block: `{ kind, tone, icon, message }`, or null if neither. */
export const useStanding = (schedule) =>
	useSelector((state) => {
		const block = selectBlock(state, schedule.blockId)
		const moment = selectMoment(state)
		const standing = block && standingOf(selectLive(state), schedule, moment)
		return standing ? { kind: standing.kind, ...standingNote(block, standing, moment) } : null
	}, shallowEqual)
