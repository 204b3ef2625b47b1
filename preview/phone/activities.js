import { DAY, HOUR, MINUTE } from '../../rules/time/units'

import { now, offsetNow } from './clock'
import { state } from './state'

const MOST_ACTIVITIES = 20
const SHORTEST = 15 * MINUTE

const periodOf = ({ repeats }) => (repeats === 'hourly' ? HOUR : DAY)
const within = (seconds, period) => ((seconds % period) + period) % period
const lengthOf = (activity) => within(activity.end - activity.start, periodOf(activity))

/** Names the intervals under way. An hourly one is known by its instant, so that it also runs in a repeated hour. */
const runningIntervals = () => {
	const at = now()
	const wall = at + offsetNow()
	let running = ''
	for (const activity of state.disk.activities) {
		const elapsed = within(wall - activity.start, periodOf(activity))
		if (elapsed < lengthOf(activity)) {
			running += `${activity.name}@${(activity.repeats === 'hourly' ? at : wall) - elapsed} `
		}
	}
	return running
}

/** Notes a use of the phone. iOS calls back only then, and only if an interval began or ended since the last use. */
export const isCallbackDue = () => {
	const before = state.disk.intervalsAtLastUse
	state.disk.intervalsAtLastUse = runningIntervals()
	return state.disk.activities.length > 0 && state.disk.intervalsAtLastUse !== before
}

const refusalOf = (activity, registered) => {
	if (state.live.faults.wakeUps) {
		return 'iOS refused to register a wake-up.'
	}
	if (registered.length >= MOST_ACTIVITIES) {
		return `iOS allows only ${MOST_ACTIVITIES} wake-ups.`
	}
	return lengthOf(activity) < SHORTEST ? 'A wake-up is shorter than 15 minutes.' : null
}

/** Registers the difference. Returns why something was refused, or null. */
export const followWakeUps = (wakeUps) => {
	const { activities } = state.disk
	if (wakeUps.length === activities.length && wakeUps.every(({ name }, index) => name === activities[index].name)) {
		return null
	}
	const has = (list, { name }) => list.some((other) => other.name === name)
	const registered = activities.filter((activity) => has(wakeUps, activity))
	let problem = null
	for (const wakeUp of wakeUps.filter((activity) => !has(activities, activity))) {
		const refusal = refusalOf(wakeUp, registered)
		problem ??= refusal
		if (refusal === null) {
			registered.push(wakeUp)
		}
	}
	state.disk.activities = wakeUps.filter((activity) => registered.some(({ name }) => name === activity.name))
	state.disk.intervalsAtLastUse = runningIntervals()
	return problem
}
