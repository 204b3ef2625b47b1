import { useSelector } from 'react-redux'

import { timeText, weekdayText } from '../../helpers/timeText'
import { isBlocking } from '../../rules/blocks/state'
import { dayOf } from '../../rules/time/units'
import { offsetAt } from '../../rules/time/zone'
import { selectForecast, selectToday, selectUses24Hour, selectZone } from '../../store/selectors'
import LineIcon from '../../ui/basics/LineIcon'
import Stack from '../../ui/basics/Stack'
import Text from '../../ui/basics/Text'
import { keyLineOf } from '../keys/keyText'
import PauseLine from '../pause/PauseLine'
import AwayOffer from '../places/AwayOffer'
import PlaceStatus from '../places/PlaceStatus'

import { useTimeBlocked } from './useTimeBlocked'

const endText = (block, state) => {
	const end = isBlocking(block) ? selectForecast(state, block).endsAt : null
	if (end === null) return null
	const offset = offsetAt(selectZone(state), end)
	const day = dayOf(end, offset)
	const isToday = day === selectToday(state)
	return `Ends ${isToday ? '' : `${weekdayText(day)} `}at ${timeText(end, offset, selectUses24Hour(state))}`
}

const Fact = ({ icon, text }) => (
	<Stack row gap="sm">
		<LineIcon name={icon} tone="soft" />
		<Text variant="caption" tabular>
			{text}
		</Text>
	</Stack>
)

const TimeFact = ({ block }) => (
	<Fact icon="stopwatch" text={`${useTimeBlocked(block)} ${isBlocking(block) ? 'so far' : 'today'}`} />
)

/** The lines of a row: its time, what ends it, its place and its pause. */
const BlockFacts = ({ block }) => {
	const ends = useSelector((state) => endText(block, state))
	return (
		<>
			<Stack accessible gap="xs">
				<TimeFact block={block} />
				{ends && <Fact icon="calendar-day" text={ends} />}
				<Fact icon="key" text={keyLineOf(block)} />
			</Stack>
			<PlaceStatus block={block} />
			<AwayOffer block={block} />
			<PauseLine block={block} />
		</>
	)
}

export default BlockFacts
