import { countedUntil, unsharedSeconds } from '../history/length'
import { NO_GAPS, withGap } from '../history/weeks'
import { dayOf, weekOf } from '../time/units'
import { matcherOf, weeksWithin } from './filter'

const PREVIEW_ROWS = 5

/**
 * Just enough of every session to count any filter without reading history again: `spans`, oldest first, the `blocks`
 * that they ran under, by id, and history's `gaps`.
 */
export const newOutline = () => ({ spans: [], blocks: new Map(), gaps: NO_GAPS })

/** Adds the next week, in place. */
export const addToOutline = (outline, week) => {
	const { spans, blocks } = outline
	for (const { blockId, blockName, startedAt, endedAt, startOffset } of week.sessions) {
		const day = dayOf(startedAt, startOffset)
		let block = blocks.get(blockId)
		if (!block) {
			block = { id: blockId, firstName: blockName, firstDay: day }
			blocks.set(blockId, block)
		}
		block.lastName = blockName
		block.lastDay = day
		// The block's one copy of the id, and not a copy for each session.
		spans.push({ blockId: block.id, startedAt, endedAt, startOffset })
	}
	outline.gaps = withGap(outline.gaps, week)
}

/** What an export would hold: `{ count, seconds, ...gaps }`, and the `previewWeeks` of its `previewCount` rows. */
export const summaryOf = (outline, filter, now) => {
	const spans = outline.spans.filter(matcherOf(filter))
	let seconds = 0
	let coveredUntil = -Infinity
	for (const span of spans) {
		const end = countedUntil(span, now)
		seconds += unsharedSeconds(span.startedAt, end, coveredUntil)
		coveredUntil = Math.max(coveredUntil, end)
	}
	const first = spans.slice(0, PREVIEW_ROWS)
	return {
		count: spans.length,
		seconds,
		...outline.gaps,
		incompleteWeeks: weeksWithin(outline.gaps.incompleteWeeks, filter),
		previewCount: first.length,
		previewWeeks: [...new Set(first.map(({ startedAt }) => weekOf(startedAt)))],
	}
}

/**
 * The blocks that have sessions, deleted ones last: `{ id, title, formerName, deleted, firstDay, lastDay }`. A block
 * goes by its latest name, with a number if another has the same.
 */
export const blockChoicesOf = (outline, liveBlocks) => {
	const names = new Map(liveBlocks.map(({ id, name }) => [id, name]))
	const all = [...outline.blocks.values()]
	const taken = new Set()
	return [...all.filter(({ id }) => names.has(id)), ...all.filter(({ id }) => !names.has(id))].map(
		({ id, firstName, lastName, firstDay, lastDay }) => {
			const name = names.get(id) ?? lastName
			let title = name
			for (let number = 2; taken.has(title); number += 1) {
				title = `${name} (${number})`
			}
			taken.add(title)
			const formerName = firstName === name ? null : firstName
			return { id, title, formerName, deleted: !names.has(id), firstDay, lastDay }
		},
	)
}
