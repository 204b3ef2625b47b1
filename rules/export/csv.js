import Papa from 'papaparse'

import { minutesOf } from '../history/length'
import { createIsoTime, isoDate } from '../time/isoTime'

/** Without the byte-order mark, Excel reads the file in the system's code page and garbles accents. */
export const HEADER = '\uFEFFsession_id,block_name,method,source,started_at_iso,ended_at_iso,minutes,end_reason\r\n'

/** papaparse's own pattern misses a name that has a line break in it. */
const FORMULA = /^[=+\-@\t\r]/

export const fileNameOn = (day) => `physical-blocker-${isoDate(day)}.csv`

/**
 * Gives a function that turns sessions into lines of the file, with open ones measured up to `now`. The name is the
 * only text that a user typed, so it alone goes through papaparse, and each distinct name once.
 */
export const createLineWriter = (now) => {
	const isoTime = createIsoTime()
	const quoted = new Map()
	const quote = (name) => {
		const cell = Papa.unparse([[name]], { escapeFormulae: FORMULA })
		quoted.set(name, cell)
		return cell
	}
	const lineOf = (session) => {
		const { id, blockName, method, source, startedAt, endedAt, endReason } = session
		const name = quoted.get(blockName) ?? quote(blockName)
		const start = isoTime(startedAt, session.startOffset)
		const end = endedAt === null ? '' : isoTime(endedAt, session.endOffset)
		return `${id},${name},${method ?? ''},${source ?? ''},${start},${end},${minutesOf(session, now)},${endReason ?? ''}\r\n`
	}
	return (sessions) => sessions.map(lineOf).join('')
}

/** The cells that a spreadsheet would show for these sessions, the header's first. */
export const tableOf = (sessions, now) =>
	Papa.parse(HEADER + createLineWriter(now)(sessions), { delimiter: ',', newline: '\r\n', skipEmptyLines: true }).data
