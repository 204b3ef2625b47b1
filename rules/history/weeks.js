// Lists of weeks, oldest first and without repeats.

export const withWeeks = (weeks, more) => {
	const fresh = more.filter((week) => weeks.lastIndexOf(week) < 0)
	return fresh.length === 0 ? weeks : [...weeks, ...fresh].sort((a, b) => a - b)
}

/** Looks from the newest back, since there are years before `first` and days after it. */
export const weeksFrom = (weeks, first) => weeks.slice(weeks.findLastIndex((week) => week < first) + 1)

/** Joins neighbours into `[first, last]`. */
export const spansOf = (weeks) => {
	const spans = []
	for (const week of weeks) {
		const latest = spans.at(-1)
		if (latest?.[1] === week - 1) {
			latest[1] = week
		} else {
			spans.push([week, week])
		}
	}
	return spans
}
