import Text from '../../ui/basics/Text'

import { useTimeBlocked } from './useTimeBlocked'

/** The open session's length. */
export const TimeSoFar = ({ block }) => (
	<Text variant="figure" tabular>
		{useTimeBlocked(block)}
		<Text tone="soft"> so far</Text>
	</Text>
)

/** Today's total, to end a caption. */
export const TimeToday = ({ block }) => (
	<>
		{' · '}
		<Text variant="caption" tone="soft">{`${useTimeBlocked(block)} today`}</Text>
	</>
)
