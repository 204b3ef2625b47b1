import { badFile } from './problems'
import { cellsOf, unwrapped } from './rows'

const SEPARATORS = [',', ';', '\t', '|']
/** How far down a header is looked for, in characters. */
const REACH = 16 * 1024

const OURS = {
	id: 'session_id',
	name: 'block_name',
	method: 'method',
	source: 'source',
	start: 'started_at_iso',
	end: 'ended_at_iso',
	reason: 'end_reason',
}
const OFFSETS = { startOffset: 'start_offset_minutes', endOffset: 'end_offset_minutes' }
const FOQOS = {
	id: 'session_id',
	name: 'profile_name',
	start: 'start_time',
	end: 'end_time',
	breakStart: 'break_start_time',
	breakEnd: 'break_end_time',
}

/** "Session ID" and "session_id" are one name. */
const keyOf = (cell) => cell.toLowerCase().replace(/[^a-z0-9]/g, '')

export const isIdHeading = (cell) => keyOf(cell) === keyOf(OURS.id)

const layoutOf = (cells) => {
	const keys = cells.map(keyOf)
	const found = (names) => Object.values(names).filter((name) => keys.includes(keyOf(name))).length
	const isFoqos = found(FOQOS) > found(OURS)
	const isSpreadsheet = !isFoqos && found(OFFSETS) > 0
	const needed = isFoqos ? FOQOS : { ...OURS, ...(isSpreadsheet && OFFSETS) }
	const columns = { minutes: keys.indexOf('minutes') }
	for (const [field, name] of Object.entries(needed)) {
		columns[field] = keys.indexOf(keyOf(name))
		if (columns[field] !== keys.lastIndexOf(keyOf(name))) {
			throw badFile(`This file has two columns named ${name}. Remove one, and save it again.`)
		}
	}
	const missing = Object.values(needed).filter((name) => !keys.includes(keyOf(name)))
	if (missing.length > 0) {
		const what = missing.length > 1 ? 'these columns' : 'a column'
		throw badFile(`This file lacks ${what}: ${missing.join(', ')}. Choose the file as it was exported.`)
	}
	return { isFoqos, isSpreadsheet, columns, width: cells.length }
}

/**
 * Finds the header, below any title, and tells from it how the file is laid out.
 *
 * @returns {object} `{ isFoqos, isSpreadsheet, columns, width, separator, outer, newline }`, with the position `bodyAt`
 * and the number `bodyLine` of the line after the header.
 */
export const findHeader = (text) => {
	const top = text.slice(0, REACH)
	const newline = top.includes('\n') ? '\n' : '\r'
	let bodyAt = 0
	for (const [index, line] of top.split(newline).entries()) {
		bodyAt += line.length + 1
		for (const separator of /session.?id/i.test(line) ? SEPARATORS : []) {
			const outer = SEPARATORS.find((other) => other !== separator && line.replace(/\r$/, '').endsWith(other))
			const cells = unwrapped(cellsOf(line, outer ?? separator), { separator, outer })
			if (cells.filter(keyOf).length > 2 && cells.some(isIdHeading)) {
				return { ...layoutOf(cells), separator, outer, newline, bodyAt, bodyLine: index + 2 }
			}
		}
	}
	throw badFile(
		'This is not an export from Physical Blocker or Foqos: it has no session_id column. Choose another file.',
	)
}
