import { isMetric } from '../../device/region'

const FOOT = 0.3048

/** Up to a thousand of the `small` unit, distances are given in that, in steps of `step`. Sizes are in metres. */
const METRIC = { small: { name: 'm', size: 1 }, large: { name: 'km', size: 1000 }, step: 1 }
const IMPERIAL = { small: { name: 'ft', size: FOOT }, large: { name: 'mi', size: 5280 * FOOT }, step: 10 }

const unitsOfRegion = () => (isMetric() ? METRIC : IMPERIAL)

const textIn = ({ small, large, step }, metres, round = Math.round) => {
	// Centimetres of noise must not round a whole figure up.
	const count = round(Number((metres / small.size / step).toFixed(1))) * step
	if (count <= 1000) return `${count} ${small.name}`
	const many = metres / large.size
	return `${(many < 100 ? Math.round(many * 10) / 10 : Math.round(many)).toLocaleString('en-US')} ${large.name}`
}

/** In the region's units: "400 m", "1.2 km" or "5,837 km"; "490 ft" or "0.7 mi". */
export const distanceText = (metres) => textIn(unitsOfRegion(), metres)

/** For what must never read as less than it is: a way left to go, or a fix's error. */
export const atLeastText = (metres) => textIn(unitsOfRegion(), Math.max(metres, 1), Math.ceil)

/** For a limit that must never read as more than it is. */
export const atMostText = (metres) => textIn(unitsOfRegion(), metres, Math.floor)

/** A radius is chosen in metres everywhere, so other regions get both. */
export const radiusText = (metres) => (isMetric() ? `${metres} m` : `${metres} m (${distanceText(metres)})`)

/** The next distance up, in metres, that is a round figure in the region's units. */
export const roundDistance = (metres) => {
	const { small, large } = unitsOfRegion()
	const { size } = metres <= 1000 * small.size ? small : large
	const power = 10 ** Math.floor(Math.log10(metres / size)) * size
	return [1, 2, 5, 10].find((step) => step * power >= metres) * power
}
