import Papa from 'papaparse'

/** In characters: about 700 rows, or a few milliseconds. */
const SLICE = 64 * 1024
/** Longer than any real row. */
const SMALL_SLICE = 2 * 1024

export const cellsOf = (line, delimiter) => Papa.parse(line, { delimiter, newline: '\n' }).data[0] ?? ['']

/**
 * A spreadsheet that expected another separator puts each line in one cell, or in several where a name has that `outer`
 * separator in it, and saves it so.
 */
export const unwrapped = (cells, { separator, outer }) => {
	if (!outer && cells.length > 1) return cells
	const line = cells.slice(0, cells.findLastIndex((cell) => cell.trim() !== '') + 1).join(outer)
	return cellsOf(line, separator)
}

const countOf = (text, character) => {
	let count = 0
	for (let at = text.indexOf(character); at >= 0; at = text.indexOf(character, at + 1)) count += 1
	return count
}

const endOfLine = (text, from, newline) => text.indexOf(newline, from) + 1 || text.length

/** How many lines come before each row, and before the end. A quoted cell can hold line breaks. */
const linesBefore = (rows, newline) => {
	const lines = [0]
	rows.forEach((cells) => lines.push(lines.at(-1) + 1 + countOf(cells?.join() ?? '', newline)))
	return lines
}

/**
 * Parses the rows under a header a slice at a time, and gives `{ rows, lineOf, at }` for each: `lineOf(index)`, the
 * number of a row's first line, and the position reached. A row with a broken quote is null, and costs only its
 * own line.
 */
export function* slicesOf(text, { separator, outer, newline, bodyAt, bodyLine }) {
	let at = bodyAt
	let line = bodyLine
	let size = SLICE
	while (at < text.length) {
		const slice = text.slice(at, endOfLine(text, at + size, newline))
		const { data, errors } = Papa.parse(slice, { delimiter: outer ?? separator, newline })
		// After a quote that is left open, by a mistake or by the slice's end, papaparse's rows mean nothing.
		const sound = errors[0]?.row ?? data.length - (slice.endsWith(newline) ? 1 : 0)
		const rows = sound > 0 ? data.slice(0, sound) : [null]
		const firstLine = line
		let lines = null
		const lineOf = (index) => firstLine + (lines ??= linesBefore(rows, newline))[index]
		if (errors.length === 0) {
			line += countOf(slice, newline)
			at += slice.length
		} else {
			for (; line < lineOf(rows.length); line += 1) at = endOfLine(text, at, newline)
		}
		// Small slices keep a file of broken rows from being parsed over and over.
		size = errors.length === 0 ? Math.min(SLICE, size * 2) : SMALL_SLICE
		yield { rows, lineOf, at }
	}
}
