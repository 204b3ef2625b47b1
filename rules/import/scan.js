import { MixedDates, UnclearDate } from './dates'
import { addProblem, addRow, newFindings } from './findings'
import { findHeader, isIdHeading } from './header'
import { badFile, BadRow, quoted } from './problems'
import { slicesOf, unwrapped } from './rows'
import { createSessionReader } from './sessions'

const badDates = (line, { value }, fault) =>
	badFile(
		`The date on line ${line}, ${quoted(value)}, ${fault}. Give both time columns the format YYYY-MM-DD HH:MM:SS, and save the file again.`,
	)

const hasText = (cells) => cells.some((cell) => cell.trim() !== '')

/** One pass over the rows. It gives null on learning the order of dates that it has passed over. */
function* pass(text, layout, dates, phoneOffsetAt) {
	const { columns, outer, width } = layout
	const readSessions = createSessionReader(layout, dates, phoneOffsetAt)
	const findings = newFindings()
	let unclear = null

	const noteFailure = (thrown, cells, line) => {
		// Blank rows, and the header again where two files were joined.
		if (cells && (!hasText(cells) || isIdHeading(cells[columns.id] ?? ''))) return
		if (!(thrown instanceof BadRow)) throw thrown
		if (thrown instanceof MixedDates) {
			throw badDates(line, thrown, 'has its day and month the other way round from the rest')
		} else if (thrown instanceof UnclearDate) {
			unclear ??= badDates(line, thrown, 'could be day-first or month-first')
		} else {
			addProblem(findings, line, thrown)
		}
	}

	for (const { rows, lineOf, at } of slicesOf(text, layout)) {
		const unfinished = at >= text.length && !/[\r\n]/.test(text.at(-1)) ? rows.length - 1 : -1
		for (let index = 0; index < rows.length; index += 1) {
			let cells = rows[index]
			try {
				if (cells === null) throw new BadRow('quote')
				if (cells.length !== width || outer) {
					cells = unwrapped(cells, layout)
					if (hasText(cells.slice(width))) throw new BadRow('extraCells')
					if (index === unfinished && cells.length < width) throw new BadRow('cutShort')
				}
				addRow(findings, readSessions(cells))
			} catch (thrown) {
				noteFailure(thrown, cells, lineOf(index))
			}
		}
		if (unclear && dates.order) return null
		yield at / text.length
	}
	if (unclear) throw unclear
	return findings
}

/**
 * Reads an export's text. It yields the fraction done every few milliseconds, returns the findings, and throws a refusal
 * if the file as a whole cannot be read.
 */
export function* scanText(text, phoneOffsetAt) {
	const layout = findHeader(text)
	const dates = {}
	const findings =
		(yield* pass(text, layout, dates, phoneOffsetAt)) ?? (yield* pass(text, layout, dates, phoneOffsetAt))
	if (findings.closedRows + findings.openRows + findings.problems.size === 0) {
		throw badFile('This file has a header and no sessions. Choose another, or export a longer range.')
	}
	return findings
}
