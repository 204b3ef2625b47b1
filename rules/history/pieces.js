import { FORMAT_VERSION } from '../enforcer/plan'

// A piece holds the closed sessions that started in one UTC week, oldest first. Rows are arrays, to halve its size.

const toRow = (s) => [
	s.id,
	s.blockId,
	s.blockName,
	s.method,
	s.source,
	s.startedAt,
	s.endedAt,
	s.endReason,
	s.startOffset,
	s.endOffset,
]

const fromRow = (row) => ({
	id: row[0],
	blockId: row[1],
	blockName: row[2],
	method: row[3],
	source: row[4],
	startedAt: row[5],
	endedAt: row[6],
	endReason: row[7],
	startOffset: row[8],
	endOffset: row[9],
})

const isSession = (session) =>
	typeof session.id === 'string' &&
	typeof session.blockName === 'string' &&
	session.endedAt >= session.startedAt &&
	Number.isInteger(session.startedAt + session.endedAt + session.startOffset + session.endOffset)

/** `incomplete` marks a piece that replaced a damaged one, so that the gap is reported for good. */
export const encodePiece = ({ sessions, incomplete }) =>
	JSON.stringify({ version: FORMAT_VERSION, incomplete, rows: sessions.map(toRow) })

/** `{ sessions, incomplete }`, or null if the text is damaged. */
export const decodePiece = (text) => {
	try {
		const { version, incomplete, rows } = JSON.parse(text)
		const sessions = rows.map(fromRow)
		return version === FORMAT_VERSION && sessions.every(isSession) ? { sessions, incomplete } : null
	} catch {
		return null
	}
}

/** Adds sessions to a week's, once each, however often a kill has made the app try. */
export const mergeSessions = (stored, added) => {
	if (added.length === 0) {
		return stored
	}
	const ids = new Set(stored.map(({ id }) => id))
	const fresh = added.filter(({ id }) => !ids.has(id))
	return fresh.length === 0 ? stored : [...stored, ...fresh].sort((a, b) => a.startedAt - b.startedAt)
}
