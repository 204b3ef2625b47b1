import { useState } from 'react'
import { useSelector } from 'react-redux'

import DateField from '../../device/DateField'
import { dayText } from '../../helpers/timeText'
import { pauseDayRefusal } from '../../rules/blocks/breaks'
import { isPaused } from '../../rules/blocks/state'
import { DAY } from '../../rules/time/units'
import { pause } from '../../store/blocks'
import { selectLive, selectMoment, selectToday } from '../../store/selectors'
import { useTheme } from '../../theme/useTheme'
import Field from '../../ui/basics/Field'
import FieldButton from '../../ui/basics/FieldButton'
import Stack from '../../ui/basics/Stack'
import Text from '../../ui/basics/Text'
import ConfirmDialog from '../../ui/ConfirmDialog'
import ErrorStrip from '../../ui/ErrorStrip'
import { useChange } from '../refusals/useChange'

import { afterPauseText, pauseDayText } from './pauseText'

const FIRST_OFFER_DAYS = 7

/** Asks until when, and pauses the block. Mount it to open it. */
const PauseDialog = ({ block, onClose, onPaused }) => {
	const { field, fieldText } = useTheme()
	const live = useSelector(selectLive)
	const moment = useSelector(selectMoment)
	const today = useSelector(selectToday)
	const { run, busy, error, offer, clearError } = useChange()
	const [day, setDay] = useState(isPaused(block) ? block.holds.pauseEnd / DAY : today + FIRST_OFFER_DAYS)
	const problem = pauseDayRefusal(day, moment)?.message

	const choose = (next) => {
		setDay(next)
		clearError()
	}
	const confirm = () =>
		run(async (dispatch) => {
			await dispatch(pause(block.id, day))
			onClose()
			onPaused?.()
		})

	return (
		<ConfirmDialog
			visible
			title={`Pause “${block.name}”?`}
			verb="Pause"
			busy={busy}
			onConfirm={confirm}
			onCancel={onClose}
		>
			<Stack>
				<ErrorStrip error={error?.field ? null : error} action={offer} />
				<Field
					label="Until"
					error={problem}
					hint={
						!problem &&
						`The pause ends at the start of ${pauseDayText(day)}. ${afterPauseText(live, block, day, moment)}`.trim()
					}
				>
					<DateField
						label="Until"
						day={day}
						onChange={choose}
						style={[field, fieldText]}
						renderField={({ onPress }) => (
							<FieldButton label="Until" value={dayText(day)} icon="calendar" onPress={onPress} />
						)}
					/>
				</Field>
				<Text variant="caption" tone="soft">
					Until then, no schedule or place starts the block. A day without blocking ends your streak.
				</Text>
			</Stack>
		</ConfirmDialog>
	)
}

export default PauseDialog
