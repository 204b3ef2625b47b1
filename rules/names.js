import { countGraphemes } from 'unicode-segmenter/grapheme'

import { Refusal } from './Refusal'

// Names of blocks, keys and places.

export const MAX_NAME = 40
/** Room for forty of the longest emoji. One letter can carry any number of marks, so a count of letters is no bound. */
const MAX_UNITS = 1000

/** These would reverse the text that follows a name wherever it is shown. */
const DIRECTION_CONTROLS = /[\u202A-\u202E\u2066-\u2069]/g
/** Spaces, controls, joiners, fillers, bare accents, variation selectors and tags: all draw nothing by themselves. */
const INVISIBLE =
	// eslint-disable-next-line no-control-regex
	/[\s\u0000-\u001F\u007F-\u009F\u00AD\u0300-\u036F\u061C\u115F\u1160\u17B4\u17B5\u180B-\u180F\u200B-\u200F\u2060-\u206F\u2800\u3164\uFE00-\uFE0F\uFFA0]|\uDB40[\uDC00-\uDDEF]/g

const tidy = (name) => name.replace(DIRECTION_CONTROLS, '').trim()

/** As people count: an emoji is one, however it is composed. */
export const nameLength = (name) => countGraphemes(tidy(name))

/** The name to store, which is empty if nothing in it can be seen. */
export const cleanName = (name = '', field = 'name') => {
	const length = nameLength(name)
	if (length > MAX_NAME) {
		throw new Refusal('name', `Keep the name to ${MAX_NAME} characters. This one has ${length}.`, { field })
	}
	if (tidy(name).length > MAX_UNITS) {
		throw new Refusal('name', 'This name has too many accents or hidden characters. Type it again.', { field })
	}
	return name.replace(INVISIBLE, '') === '' ? '' : tidy(name)
}

const asRead = (name) =>
	name
		.normalize()
		.replace(INVISIBLE, (blank) => (/\s/.test(blank) ? ' ' : ''))
		.replace(/ +/g, ' ')
		.trim()
		.toLowerCase()

/** Whether a reader would take two names for one. */
export const isSameName = (a, b) => asRead(a) === asRead(b)
