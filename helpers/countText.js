/** "1 app", "3 apps"; give `many` where an "s" will not do. */
export const countText = (count, one, many = `${one}s`) =>
	`${count.toLocaleString('en-US')} ${count === 1 ? one : many}`

/** What a selection holds: "3 apps, 1 category". iOS tells an app the counts and never the names. */
export const appsText = ({ apps, categories, websites }) =>
	[
		apps > 0 && countText(apps, 'app'),
		categories > 0 && countText(categories, 'category', 'categories'),
		websites > 0 && countText(websites, 'website'),
	]
		.filter(Boolean)
		.join(', ')
