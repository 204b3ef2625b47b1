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

const MOST_NAMED = 3

/** Some other blocks, for a sentence: "“Work” and “Evening”", or their count if naming them would fill the screen. */
export const namesText = (blocks) => {
	if (blocks.length > MOST_NAMED) return `${blocks.length} other blocks`
	const names = blocks.map(({ name }) => `“${name}”`)
	return names.length === 1 ? names[0] : `${names.slice(0, -1).join(', ')} and ${names.at(-1)}`
}
