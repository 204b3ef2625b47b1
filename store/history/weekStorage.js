import { breathe } from '../../device/clock'
import storage from '../../device/storage'
import { decodeWeek, encodeWeek, mergeSessions } from '../../rules/history/storedWeek'
import { spansOf, withWeeks } from '../../rules/history/weeks'
import { keepDamaged } from '../saved/keepDamaged'

const WEEK_KEY = 'history:week:'
/** The weeks that were ever written, as spans. It only tells a week that has gone from one that never had a session. */
const INDEX_KEY = 'history:index'
/** Few enough that decoding them is well within a frame or two. */
const WEEKS_AT_ONCE = 8
const SESSIONS_AT_ONCE = 600
/** Three centuries: a longer span is damage. */
const LONGEST_SPAN = 16_000

const decodeIndex = (text) => {
	try {
		return JSON.parse(text).spans.filter(([a, b]) => Number.isInteger(a) && Number.isInteger(b) && b - a < LONGEST_SPAN)
	} catch {
		return []
	}
}

/** The weeks that are stored, or should be. */
export const storedWeeks = async () => {
	const [keys, index] = await Promise.all([storage.getAllKeys(), storage.getItem(INDEX_KEY)])
	const numbers = keys.filter((key) => key.startsWith(WEEK_KEY)).map((key) => key.slice(WEEK_KEY.length))
	const weeks = Array.from(new Int32Array(numbers).sort())
	const hasGone = ([first, last]) => weeks[weeks.indexOf(first) + last - first] !== last || !weeks.includes(first)
	const weeksOf = ([first, last]) => Array.from({ length: last - first + 1 }, (_, step) => first + step)
	return withWeeks(weeks, decodeIndex(index).filter(hasGone).flatMap(weeksOf))
}

/**
 * Gives `visit` a few of `weeks` at a time, decoded, letting the UI run in between, until it returns false.
 *
 * @param {number[]} stored - From `storedWeeks`.
 */
export const readWeeks = async (weeks, stored, visit) => {
	for (let index = 0; index < weeks.length; index += WEEKS_AT_ONCE) {
		if (index > 0) {
			await breathe()
		}
		const batch = weeks.slice(index, index + WEEKS_AT_ONCE)
		const texts = await storage.getMany(batch.map((week) => WEEK_KEY + week))
		const decode = (week, text = texts[WEEK_KEY + week]) =>
			text === null
				? { week, sessions: [], incomplete: stored.includes(week) }
				: { week, text, ...decodeWeek(week, text) }
		if ((await visit(batch.map((week) => decode(week)))) === false) {
			return
		}
	}
}

/** Adds to each of `weeks` the `sessions` of `contentOf(week)`, and sets its `unsound` items aside. */
export const addToWeeks = async ({ weeks, contentOf }) => {
	const stored = await storedWeeks()
	const written = []
	await readWeeks(weeks, stored, async (batch) => {
		const texts = {}
		let work = 0
		for (const { week, text, sessions, incomplete, isDamaged, isNewer } of batch) {
			const { sessions: added, unsound } = contentOf(week)
			if (added.length + unsound.length === 0) {
				continue
			}
			if (isNewer) {
				throw new Error('Your history was saved by a newer version of the app. Update the app to add to it.')
			}
			for (const damaged of [...(isDamaged ? [text] : []), ...unsound.map((item) => JSON.stringify(item))]) {
				await keepDamaged(WEEK_KEY + week, damaged)
			}
			// Written even if nothing is new: after a failed write, AsyncStorage reads back the value that it could not store.
			const merged = { sessions: mergeSessions(sessions, added), incomplete: incomplete || unsound.length > 0 }
			texts[WEEK_KEY + week] = encodeWeek(merged)
			written.push(week)
			work += merged.sessions.length
			if (work > SESSIONS_AT_ONCE) {
				work = 0
				await breathe()
			}
		}
		if (Object.keys(texts).length > 0) {
			await storage.setMany(texts)
		}
	})
	// Last, so that a listed week with no text always means a loss.
	await storage.setItem(INDEX_KEY, JSON.stringify({ spans: spansOf(withWeeks(stored, written)) }))
}
