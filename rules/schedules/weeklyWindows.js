import { DAY_MINUTES, WEEK_MINUTES } from '../time/units'

/** One schedule's `[start, end]` minutes from Sunday 00:00. A window belongs to the day on which it starts. */
export const ownWindows = ({ weekdays, startMin, endMin }) =>
	weekdays.map((day) => [day * DAY_MINUTES + startMin, (endMin < startMin ? day + 1 : day) * DAY_MINUTES + endMin])

/** Merges overlapping windows, round the end of the week too. Windows that only touch stay apart. */
const merge = (windows) => {
	const merged = []
	for (const [start, end] of windows.sort((a, b) => a[0] - b[0])) {
		const last = merged[merged.length - 1]
		if (last && start < last[1]) {
			last[1] = Math.max(last[1], end)
		} else {
			merged.push([start, end])
		}
	}
	const last = merged[merged.length - 1]
	while (merged.length > 1 && merged[0][0] + WEEK_MINUTES < last[1]) {
		last[1] = Math.max(last[1], merged.shift()[1] + WEEK_MINUTES)
	}
	return merged
}

// Every wake-up needs these and schedules seldom change, so they are kept for as long as the same list is in use.
const known = new WeakMap()

/** A block's merged windows, from its enabled schedules. */
export const weeklyWindows = (schedules, blockId) => {
	if (!known.has(schedules)) {
		known.set(schedules, new Map())
	}
	const byBlock = known.get(schedules)
	if (!byBlock.has(blockId)) {
		const enabled = schedules.filter((schedule) => schedule.enabled && schedule.blockId === blockId)
		byBlock.set(blockId, merge(enabled.flatMap(ownWindows)))
	}
	return byBlock.get(blockId)
}

export const isEndless = (windows) => windows.some(([start, end]) => end - start > WEEK_MINUTES)
