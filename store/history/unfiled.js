import { isBlocking } from '../../rules/blocks/state'
import { sessionsInWeek, weekSpanOf } from '../../rules/history/runs'

export const openSessions = (state) => state.blocks.filter(isBlocking).map((block) => block.session)

/** Outbox items and open sessions by week: `weeks`, oldest first, and `sessionsIn(week)`. */
export const byWeek = (items) => {
	const itemsIn = new Map()
	for (const item of items) {
		const [first, last] = weekSpanOf(item)
		for (let week = first; week <= last; week += 1) {
			if (!itemsIn.has(week)) {
				itemsIn.set(week, [])
			}
			itemsIn.get(week).push(item)
		}
	}
	return {
		weeks: [...itemsIn.keys()].sort((a, b) => a - b),
		sessionsIn: (week) => (itemsIn.get(week) ?? []).flatMap((item) => sessionsInWeek(item, week)),
	}
}
