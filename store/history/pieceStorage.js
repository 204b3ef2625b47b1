import { breathe } from '../../device/clock'
import storage from '../../device/storage'
import { decodePiece, encodePiece, mergeSessions } from '../../rules/history/pieces'
import { keepDamaged } from '../saved/keepDamaged'
import { indexWeek, pieceKey } from './weekIndex'

/** Few enough that decoding them is well within a frame or two. */
const WEEKS_AT_ONCE = 8

/**
 * Calls `visit({ week, sessions, incomplete })` for each week in the order given, letting the UI run in between. It
 * stops early if `visit` returns false. A damaged piece reads as empty and incomplete, and is left as it is.
 */
export const visitPieces = async (weeks, visit) => {
	for (let index = 0; index < weeks.length; index += WEEKS_AT_ONCE) {
		if (index > 0) {
			await breathe()
		}
		const batch = weeks.slice(index, index + WEEKS_AT_ONCE)
		const texts = await storage.getMany(batch.map(pieceKey))
		for (const week of batch) {
			const piece = decodePiece(texts[pieceKey(week)]) ?? { sessions: [], incomplete: true }
			if ((await visit({ week, ...piece })) === false) {
				return
			}
		}
	}
}

export const addToPiece = async (week, added) => {
	const key = pieceKey(week)
	const text = await storage.getItem(key)
	const piece = decodePiece(text)
	if (text === null) {
		await indexWeek(week)
	} else if (!piece) {
		await keepDamaged(key, text)
	}
	const sessions = mergeSessions(piece?.sessions ?? [], added)
	// Written even if nothing is new: after a failed write, AsyncStorage reads back the value that it could not store.
	await storage.setItem(key, encodePiece({ sessions, incomplete: piece?.incomplete ?? true }))
}
