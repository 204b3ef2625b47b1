import storage from '../../device/storage'
import { spansOf } from '../../rules/history/weeks'

// The index lists the weeks that have a piece, as spans `[first, last]`, so that opening history does not list years of
// keys. It is only a short cut: without it the keys are listed after all.

const KEY = 'history:index'
const PIECE = 'history:week:'

export const pieceKey = (week) => PIECE + week

/** The weeks, or null if the text is missing or damaged. */
const decode = (text) => {
	try {
		const weeks = []
		let earliest = -Infinity
		for (const [first, last] of JSON.parse(text).spans) {
			if (!Number.isInteger(first) || !Number.isInteger(last) || first < earliest || last < first) {
				return null
			}
			for (let week = first; week <= last; week += 1) {
				weeks.push(week)
			}
			earliest = last + 1
		}
		return weeks.length > 0 ? weeks : null
	} catch {
		return null
	}
}

const listKeys = async () =>
	(await storage.getAllKeys())
		.filter((key) => key.startsWith(PIECE))
		.map((key) => Number(key.slice(PIECE.length)))
		.sort((a, b) => a - b)

/** Oldest first. */
export const storedWeeks = async () => decode(await storage.getItem(KEY)) ?? listKeys()

/** Call it once the pieces are written, so that a listed week with no piece always means a loss. */
export const writeIndex = (weeks) => storage.setItem(KEY, JSON.stringify({ spans: spansOf(weeks) }))
