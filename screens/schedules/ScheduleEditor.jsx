import { useEffect, useRef, useState } from 'react'

import { Route } from '../../routes'
import Button from '../../ui/basics/Button'
import Field from '../../ui/basics/Field'
import FieldError from '../../ui/basics/FieldError'
import CheckRow from '../../ui/CheckRow'
import ConfirmDialog from '../../ui/ConfirmDialog'
import ErrorStrip from '../../ui/ErrorStrip'
import Notice from '../../ui/Notice'
import Page from '../../ui/Page'
import RadioGroup from '../../ui/RadioGroup'
import RowGroup from '../../ui/RowGroup'
import Strip from '../../ui/Strip'
import SwitchRow from '../../ui/SwitchRow'

import ScheduleDays from './ScheduleDays'
import ScheduleTimes from './ScheduleTimes'
import { useScheduleForm } from './useScheduleForm'

const ScheduleEditor = ({ navigation, route }) => {
	const scheduleId = route.params?.scheduleId
	const { form, blocks, startsAtOnce, busy, error, clearError, change, save, remove } = useScheduleForm(scheduleId)
	const [askingToDelete, setAskingToDelete] = useState(false)
	const scroller = useRef(null)

	// A long list of blocks can leave the field at fault off screen.
	useEffect(() => {
		if (error?.field === 'block') scroller.current.scrollTo({ y: 0 })
		else if (error?.field) scroller.current.scrollToEnd()
	}, [error])

	if (blocks.length === 0) {
		return (
			<Page centered>
				<Notice
					icon="calendar-days"
					tone="accent"
					title="You need a block first"
					message="A block says which apps to shut and which key opens them. A schedule says when."
					action={{ title: 'Create a block', onPress: () => navigation.replace(Route.BLOCK_EDITOR) }}
				/>
			</Page>
		)
	}

	const errorAt = (field) => (error?.field === field ? error.message : undefined)
	const confirmDeletion = () => {
		setAskingToDelete(false)
		remove()
	}

	const footer = (
		<>
			<ErrorStrip error={error?.field ? null : error} onUnlock={clearError} />
			{startsAtOnce && (
				<Strip urgent tone="warning" message="These times include now, so saving starts blocking at once." />
			)}
			<Button title="Save" loading={busy} onPress={save} />
		</>
	)

	return (
		<Page title={scheduleId ? 'Edit schedule' : 'New schedule'} footer={footer} scrollRef={scroller}>
			<Field label="Block">
				<FieldError message={errorAt('block')} />
				<RadioGroup label="Block">
					<RowGroup>
						{blocks.map(({ id, name }) => (
							<CheckRow
								key={id}
								role="radio"
								title={name}
								checked={form.blockId === id}
								onPress={() => change({ blockId: id })}
							/>
						))}
					</RowGroup>
				</RadioGroup>
			</Field>

			<ScheduleDays weekdays={form.weekdays} error={errorAt('weekdays')} onChange={change} />
			<ScheduleTimes form={form} error={errorAt('times')} onChange={change} />

			<RowGroup>
				<SwitchRow title="Enabled" value={form.enabled} onChange={(enabled) => change({ enabled })} />
			</RowGroup>

			{scheduleId && (
				<Button
					title="Delete schedule"
					icon="trash-can"
					variant="dangerOutline"
					onPress={() => setAskingToDelete(true)}
				/>
			)}
			<ConfirmDialog
				danger
				visible={askingToDelete}
				icon="trash-can"
				title="Delete this schedule?"
				message="Its block and its history stay."
				verb="Delete"
				onConfirm={confirmDeletion}
				onCancel={() => setAskingToDelete(false)}
			/>
		</Page>
	)
}

export default ScheduleEditor
