import { hoursText } from '../../helpers/timeText'
import StatStrip from '../../ui/StatStrip'

const FIGURES = [
	{ label: 'Current streak', testID: 'streak-current', tone: 'accent', unit: 'day', read: (stats) => stats.current },
	{ label: 'Best streak', testID: 'streak-best', unit: 'day', read: (stats) => stats.best },
	{ label: 'Total focus', testID: 'focus-hours', unit: 'hour', read: (stats) => hoursText(stats.focusSeconds) },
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
