import { hoursText } from '../../helpers/timeText'
import Stack from '../../ui/basics/Stack'
import Text from '../../ui/basics/Text'
import StatStrip from '../../ui/StatStrip'

const FIGURES = [
	{ label: 'Current streak', testID: 'streak-current', tone: 'accent', read: (stats) => stats.current },
	{ label: 'Best streak', testID: 'streak-best', read: (stats) => stats.best },
	{ label: 'Focus hours', testID: 'focus-hours', read: (stats) => hoursText(stats.focusSeconds) },
]

/** Without `stats` it shows dashes, since a 0 would read as a lost streak. */
const Figures = ({ stats }) => (
	<Stack gap="sm">
		<StatStrip
			stats={FIGURES.map(({ read, ...figure }) =>
				stats ? { ...figure, value: read(stats) } : { label: figure.label, value: '–', tone: 'soft' },
			)}
		/>
		<Text variant="caption" tone="soft">
			A day counts toward a streak when it has a session of at least half an hour and no emergency unblock.
		</Text>
	</Stack>
)

export default Figures
