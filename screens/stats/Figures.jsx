import { hoursText } from '../../helpers/timeText'
import { HOUR } from '../../rules/time/units'
import StatStrip from '../../ui/StatStrip'

/** From a thousand hours on, the tenths only crowd the figure. */
const totalHours = ({ focusSeconds }) =>
	focusSeconds < 1000 * HOUR ? hoursText(focusSeconds) : String(Math.floor(focusSeconds / HOUR))

const FIGURES = [
	{ label: 'Current streak', testID: 'streak-current', tone: 'accent', unit: 'day', read: (stats) => stats.current },
	{ label: 'Best streak', testID: 'streak-best', unit: 'day', read: (stats) => stats.best },
	{ label: 'Total focus', testID: 'focus-hours', unit: 'hour', read: totalHours },
]

const figureOf = ({ read, unit, ...figure }, stats) => {
	const value = read(stats)
	return { ...figure, value, unit: Number(value) === 1 ? unit : `${unit}s` }
}

/** Without `stats` it shows dashes, since a 0 would read as a lost streak. */
const Figures = ({ stats }) => (
	<StatStrip
		stats={FIGURES.map((figure) =>
			stats ? figureOf(figure, stats) : { label: figure.label, value: '–', tone: 'soft' },
		)}
	/>
)

export default Figures
