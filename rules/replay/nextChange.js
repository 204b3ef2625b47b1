import { AFTERGLOW, hasApps } from '../blocks/state'
import { allowanceAt } from '../emergency'
import { windowsBetween } from '../enforcer/windows'
import { DAY, dayOf } from '../time/units'
import { instantOf, offsetAt } from '../time/zone'
import { weeklyWindows } from '../schedules/weeklyWindows'

/** The next instant at which time alone changes what the screens show: at the latest, local midnight. */
export const nextChangeAt = (state, zone) => {
	const now = state.at
	const midnight = instantOf(zone, (dayOf(now, offsetAt(zone, now)) + 1) * DAY)
	const instants = [now + DAY, midnight, allowanceAt(state.emergency, now).refreshAt]
	for (const block of state.blocks.filter(hasApps)) {
		instants.push(block.holds.windowEnd, block.lastEnd && block.lastEnd.at + AFTERGLOW)
		for (const { start, end } of windowsBetween(weeklyWindows(state.schedules, block.id), zone, now, midnight)) {
			instants.push(start, end)
		}
	}
	return Math.min(...instants.filter((instant) => instant > now))
}
