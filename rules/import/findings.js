import { dayOf, weekOf } from '../time/units'
import { ownSerialOf } from './ids'

/** For each cause of unreadable rows. */
const LINES_KEPT = 20

/**
 * What a file holds. `weeks` has its sessions by the week that they start in, `ids` the ids of those that are new, and
 * `splits` the two ids of each row that a break divides. `problems` is by cause: `{ cause, count, lines, value }`, with the
 * first few lines and the cell at fault in the first of them.
 */
export const newFindings = () => ({
	weeks: new Map(),
	ids: new Set(),
	splits: [],
	serial: 0,
	closedRows: 0,
	repeatedRows: 0,
	openRows: 0,
	problems: new Map(),
})

/** Tells whether the id is the first of its kind in the file. */
const addSession = (findings, session) => {
	const { ids, weeks } = findings
	const { size } = ids
	if (ids.add(session.id).size === size) return false
	const week = weekOf(session.startedAt)
	const others = weeks.get(week)
	if (others) others.push(session)
	else weeks.set(week, [session])
	const serial = ownSerialOf(session)
	if (serial > findings.serial) findings.serial = serial
	return true
}

export const addRow = (findings, sessions) => {
	if (sessions.length === 0) {
		findings.openRows += 1
	} else if (addSession(findings, sessions[0])) {
		findings.closedRows += 1
		if (sessions.length > 1 && addSession(findings, sessions[1])) findings.splits.push(sessions.map(({ id }) => id))
	} else {
		findings.repeatedRows += 1
	}
}

export const addProblem = ({ problems }, line, { cause, value }) => {
	const problem = problems.get(cause) ?? { cause, count: 0, lines: [], value }
	problems.set(cause, problem)
	problem.count += 1
	if (problem.lines.length < LINES_KEPT) problem.lines.push(line)
}

/** Marks what history has. It goes by id alone, since a spreadsheet may have changed a row's times. */
export const dropKnown = ({ ids }, sessions) => sessions.forEach(({ id }) => ids.delete(id))

/** The counts of rows, and the `problems`, to show before anything is stored. */
export const countsOf = ({ ids, splits, closedRows, repeatedRows, openRows, problems }) => {
	const splitRows = splits.filter((parts) => parts.every((id) => ids.has(id))).length
	const newRows = ids.size - splitRows
	return {
		newRows,
		splitRows,
		knownRows: closedRows - newRows + repeatedRows,
		repeatedRows,
		openRows,
		unreadableRows: [...problems.values()].reduce((sum, { count }) => sum + count, 0),
		problems: [...problems.values()],
	}
}

/** Leaves only new sessions in `weeks`. It yields the number that it has looked at, week by week. */
export function* keepNew({ weeks, ids, closedRows, splits }) {
	for (const [week, sessions] of ids.size < closedRows + splits.length ? weeks : []) {
		const fresh = sessions.filter(({ id }) => ids.has(id))
		if (fresh.length > 0) weeks.set(week, fresh)
		else weeks.delete(week)
		yield sessions.length
	}
}

/** What to store, after `keepNew`: the `weeks` in order, `sessionsIn(week)`, their `count` and days, and the highest `serial`. */
export const batchOf = ({ weeks: byWeek, ids, serial }) => {
	const weeks = [...byWeek.keys()].sort((a, b) => a - b)
	const dayAt = (week, pick) =>
		byWeek
			.get(week)
			?.map((s) => dayOf(s.startedAt, s.startOffset))
			.reduce((a, b) => pick(a, b))
	const [firstDay, lastDay] = [dayAt(weeks[0], Math.min), dayAt(weeks.at(-1), Math.max)]
	return { weeks, sessionsIn: (week) => byWeek.get(week), count: ids.size, firstDay, lastDay, serial }
}
