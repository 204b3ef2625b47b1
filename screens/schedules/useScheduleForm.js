import { useState } from 'react'
import { useNavigation } from '@react-navigation/native'
import { useSelector } from 'react-redux'

import { now } from '../../device/clock'
import { useAction } from '../../hooks/useAction'
import { lockBySchedule } from '../../rules/schedules/forecast'
import { deleteSchedule, saveSchedule } from '../../store/schedules'
import { selectLive, selectZone } from '../../store/selectors'
import { showToast } from '../../ui/toast'

const NEW_SCHEDULE = { blockId: null, kind: 'TIMED', weekdays: [], startMin: 9 * 60, endMin: 17 * 60, enabled: true }

export const useScheduleForm = (scheduleId) => {
	const navigation = useNavigation()
	const live = useSelector(selectLive)
	const zone = useSelector(selectZone)
	const { run, busy, error, clearError } = useAction()
	const [form, setForm] = useState(
		() =>
			live.schedules.find(({ id }) => id === scheduleId) ?? {
				...NEW_SCHEDULE,
				blockId: live.blocks.length === 1 ? live.blocks[0].id : null,
			},
	)

	const change = (fields) => {
		setForm((old) => ({ ...old, ...fields }))
		clearError()
	}

	const finish = async (thunk, news) => {
		if (await run(thunk)) {
			showToast(news)
			navigation.goBack()
		}
	}

	return {
		form,
		blocks: live.blocks,
		startsAtOnce: Boolean(lockBySchedule(live, form, { now: now(), zone })?.starts),
		busy,
		error,
		clearError,
		change,
		save: () => finish(saveSchedule(form), 'Schedule saved'),
		remove: () => finish(deleteSchedule(scheduleId), 'Schedule deleted'),
	}
}
