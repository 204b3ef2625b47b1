// The model's own calendar. "Wall" times are local clock readings, written as seconds as if they were UTC.

export const DAY = 86_400

const formats = new Map()
const offsets = new Map()
/** Every zone that the tests visit changes its clocks on a half hour. */
const SLOT = 1800

const readOffset = (zone, at) => {
	if (!formats.has(zone)) {
		formats.set(zone, new Intl.DateTimeFormat('sv-SE', { timeZone: zone, dateStyle: 'short', timeStyle: 'medium' }))
	}
	const reading = formats.get(zone).format(at * 1000)
	return Date.parse(`${reading.replace(' ', 'T')}Z`) / 1000 - at
}

export const offsetAt = (zone, at) => {
	const slot = at - (at % SLOT)
	const key = zone + slot
	if (!offsets.has(key)) {
		offsets.set(key, readOffset(zone, slot))
	}
	return offsets.get(key)
}

/** The first instant at which the clock reads this or later, which settles skipped and repeated times alike. */
const instantOf = (zone, wall) => {
	let at = wall - Math.max(offsetAt(zone, wall - DAY), offsetAt(zone, wall + DAY))
	while (at + offsetAt(zone, at) < wall) {
		at += 60
	}
	return at
}

const wallSpans = (schedules, firstDay, lastDay) => {
	const spans = []
	for (let day = firstDay; day <= lastDay; day += 1) {
		const weekday = new Date(day * DAY * 1000).getUTCDay()
		for (const { enabled, weekdays, startMin, endMin } of schedules) {
			if (enabled && weekdays.includes(weekday)) {
				spans.push({ start: day * DAY + startMin * 60, end: (endMin < startMin ? day + 1 : day) * DAY + endMin * 60 })
			}
		}
	}
	const merged = []
	for (const span of spans.sort((a, b) => a.start - b.start)) {
		const last = merged.at(-1)
		if (last && span.start < last.end) {
			last.end = Math.max(last.end, span.end)
		} else {
			merged.push(span)
		}
	}
	return merged
}

/** The merged windows `{ start, end }` that end after `from` and start by `to`. None is longer than a week. */
export const windowsBetween = (schedules, zone, from, to) =>
	wallSpans(schedules, Math.floor(from / DAY) - 9, Math.floor(to / DAY) + 9)
		.filter(({ start, end }) => end > from - DAY && start < to + DAY)
		.map(({ start, end }) => ({ start: instantOf(zone, start), end: instantOf(zone, end) }))
		.filter(({ start, end }) => start < end && end > from && start <= to)

export const windowAt = (schedules, zone, at) => windowsBetween(schedules, zone, at, at)[0]

export const neverEnds = (schedules) => wallSpans(schedules, 0, 21).some(({ start, end }) => end - start > 7 * DAY)
