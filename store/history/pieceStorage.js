import { breathe } from '../../device/clock'
import storage from '../../device/storage'
import { decodePiece, encodePiece, mergeSessions } from '../../rules/history/pieces'
import { keepDamaged } from '../saved/keepDamaged'
import { pieceKey } from './weekIndex'

/** Few enough that decoding them is well within a frame or two. */
const WEEKS_AT_ONCE = 8

/** A piece that should be there and is not has been lost. */
const pieceOf = (week, text, listed) =>
	text === null
		? { sessions: [], incomplete: listed.includes(week) }
		: (decodePiece(text) ?? { sessions: [], incomplete: true, isDamaged: true })

/**
 * Calls `visit({ week, sessions, incomplete })` for each week in the order given, letting the UI run in between. It
 * stops early if `visit` returns false. A damaged piece reads as empty and incomplete, and is left as it is.
 *
 * @param {number[]} listed - The weeks that should have a piece.
 */
export const visitPieces = async (weeks, listed, visit) => {
	for (let index = 0; index < weeks.length; index += WEEKS_AT_ONCE) {
		if (index > 0) {
			await breathe()
		}
		const batch = weeks.slice(index, index + WEEKS_AT_ONCE)
		const texts = await storage.getMany(batch.map(pieceKey))
		for (const week of batch) {
			const piece = pieceOf(week, texts[pieceKey(week)], listed)
			if ((await visit({ week, ...piece })) === false) {
				return
			}
		}
	}
}

export const addToPiece = async (week, listed, added) => {
	const key = pieceKey(week)
	const text = await storage.getItem(key)
	const { sessions, incomplete, isDamaged } = pieceOf(week, text, listed)
	if (isDamaged) {
		await keepDamaged(key, text)
	}
	// Written even if nothing is new: after a failed write, AsyncStorage reads back the value that it could not store.
	await storage.setItem(key, encodePiece({ sessions: mergeSessions(sessions, added), incomplete }))
}
