import { dayText } from '../../helpers/timeText'
import { localDay } from '../../rules/time/zone'

import { KIND_VIEWS } from './kindViews'

/** A key's name. Keys without one are named by their kind, and numbered if there are several. */
export const keyTitle = (block, key) => {
	if (key.name) return key.name
	const alike = block.keys.filter(({ kind, name }) => kind === key.kind && !name)
	return KIND_VIEWS[key.kind].label + (alike.length > 1 ? ` ${alike.indexOf(key) + 1}` : '')
}

export const keyCaption = ({ kind, madeAt }, zone) =>
	`${KIND_VIEWS[kind].title} from ${dayText(localDay(zone, madeAt))}`

const mentionsOf = (keys) => [
	...new Set(keys.map(({ kind, name }) => (name ? `“${name}”` : `your ${KIND_VIEWS[kind].noun}`))),
]

/** Any one of some keys, for a sentence: "“Kitchen tag” or your code". */
export const keysText = (keys) => {
	const mentions = mentionsOf(keys)
	return [mentions.slice(0, -1).join(', '), mentions.at(-1)].filter(Boolean).join(' or ')
}

/** What unlocks a block that has keys, in one short line. */
export const keyLineOf = (block) =>
	`Unlocks with ${mentionsOf(block.keys).length > 2 ? `any of its ${block.keys.length} keys` : keysText(block.keys)}`
