import { startDayOf } from './pages'

/**
 * The list's items: a heading for each day on which sessions started, then its sessions, newest first. Days are worked
 * out across weeks, since a UTC week can end in the middle of a local day.
 */
export const historyItems = (weeks) => {
	const dated = weeks
		.flatMap(({ sessions, totals }) => sessions.map((session) => ({ session, totals, day: startDayOf(session) })))
		.sort((a, b) => b.day - a.day || b.session.startedAt - a.session.startedAt)

	return dated.flatMap(({ session, totals, day }, index) => {
		const first = dated[index - 1]?.day !== day
		const row = { type: 'session', key: session.id, session, first, last: dated[index + 1]?.day !== day }
		return first ? [{ type: 'day', key: `day:${day}`, day, seconds: totals.get(day) }, row] : [row]
	})
}
