import { useCallback } from 'react'
import { useFocusEffect } from '@react-navigation/native'
import { useSelector } from 'react-redux'

import { useAction } from '../../hooks/useAction'
import { Route } from '../../routes'
import { requireRoomForSchedule } from '../../rules/schedules/edit'
import { selectBlocks, selectSchedules, selectTrouble } from '../../store/selectors'
import { check } from '../../store/transact'
import IconButton from '../../ui/basics/IconButton'
import Stack from '../../ui/basics/Stack'
import EmptyState from '../../ui/EmptyState'
import ErrorStrip from '../../ui/ErrorStrip'
import Page from '../../ui/Page'

import ScheduleCard from './ScheduleCard'

const ADD = 'Add schedule'

const Schedules = ({ navigation }) => {
	const schedules = useSelector(selectSchedules)
	const hasBlocks = useSelector((state) => selectBlocks(state).length > 0)
	const wakeUpProblem = useSelector((state) => selectTrouble(state, 'wakeUps'))
	const { run, error, clearError } = useAction()
	useFocusEffect(useCallback(() => clearError, [clearError]))

	const add = async () => (await run(check(requireRoomForSchedule))) && navigation.navigate(Route.SCHEDULE_EDITOR)

	const isEmpty = schedules.length === 0
	const invitation = hasBlocks
		? { message: 'Have a block start and end by itself, on the days you choose.', action: { title: ADD, onPress: add } }
		: {
				message: 'A schedule turns a block on at set times, so you need a block first.',
				action: { title: 'Create a block', onPress: () => navigation.navigate(Route.BLOCK_EDITOR) },
			}

	return (
		<Page
			kind="tab"
			title="Schedules"
			action={!(isEmpty && hasBlocks) && <IconButton icon="plus" variant="tinted" label={ADD} onPress={add} />}
			footer={error && <ErrorStrip error={error} />}
		>
			<ErrorStrip error={wakeUpProblem} />
			{isEmpty ? (
				<EmptyState icon="calendar-days" title="No schedules." {...invitation} />
			) : (
				<Stack>
					{schedules.map((schedule) => (
						<ScheduleCard key={schedule.id} schedule={schedule} run={run} />
					))}
				</Stack>
			)}
		</Page>
	)
}

export default Schedules
