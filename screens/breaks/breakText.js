import { atText } from '../../helpers/timeText'
import { untilText } from '../../helpers/untilText'
import { isStay } from '../../rules/blocks/state'
import { forecastOf } from '../../rules/schedules/forecast'
import { MINUTE } from '../../rules/time/units'

/** What follows a break that ends at `breakEnd`. Nothing does if the block's schedule is over by then. */
export const breakEndText = (state, block, breakEnd, moment) =>
	forecastOf(state, block, moment, { breakEnd }).startsAt === breakEnd
		? `Locks again ${atText(breakEnd, moment)}`
		: 'Its schedule is over by then'

/** The same for a break that would start now. */
export const afterBreakText = (state, block, minutes, moment) =>
	breakEndText(state, block, moment.now + minutes * MINUTE, moment)

/** What Resume would do, since it locks with no question. */
export const resumeText = (state, block, moment) => {
	const resumed = (changes) => forecastOf(state, block, moment, { breakEnd: null, ...changes })
	const { isOn, endsAt } = resumed()
	if (!isOn) return 'Resume ends the break, and blocks nothing now.'
	const onceLeft = isStay(block) && block.holds.place ? resumed({ place: false }) : null
	if (!onceLeft || (onceLeft.isOn && onceLeft.endsAt === null)) {
		return `Resume blocks until ${untilText(block, endsAt, moment)}.`
	}
	const atLeast = onceLeft.isOn ? `, and at least until ${untilText(block, onceLeft.endsAt, moment)}` : ''
	return `Resume blocks until you leave its place${atLeast}.`
}
