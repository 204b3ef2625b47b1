import { Refusal } from '../Refusal'

// Where map apps put coordinates in their links. A link is only ever read as text, never opened.

const LINK = /\b(?:[a-z]+:\/\/|geo:|maps:|(?:[a-z]+\.)+[a-z]{2,}[/?])/i
const SHORT_LINK =
	/\b(goo\.gl|g\.co|share\.google|bit\.ly|tinyurl\.com|maps\.apple(\.com)?\/p|(osm|openstreetmap)\.org\/go)\//i
/** Google lists a route's stops in the path, and OpenStreetMap in `route`. */
const ROUTE = /\/maps\/dir\/[^?]|[?&]route=/i
const DEGREES = '(-?\\d+(?:\\.\\d+)?)'

const PASTE = 'Open it in the map app, and copy the coordinates of the pin.'

export const unreadable = (message) => new Refusal('coordinates', message, { field: 'coordinates' })

const decoded = (part) => {
	try {
		return decodeURIComponent(part.replace(/\+/g, ' '))
	} catch {
		throw unreadable('This link is cut off or damaged. Copy it again.')
	}
}

/** Two numbers in a fixed place. With several matches the last counts: Google keeps the places seen before it. */
const pairAt = (pattern) => (link) => [...link.matchAll(new RegExp(pattern, 'gi'))].at(-1)?.slice(1).join(', ')

/** What may be coordinates in any spelling, or else a name or an address. Some carry a label in brackets. */
const textAt = (pattern) => (link) => {
	const text = decoded(link.match(pattern)?.[1] ?? '').replace(/^loc:|\(.*$/gi, '')
	return /\d[.,°].*\d[.,°]|\d\.\d+,/.test(text) && !/[a-df-mo-rt-vx-z]/i.test(text) ? text : undefined
}

const parameter = (name) => textAt(new RegExp(`[?&]${name}=([^&#]*)`, 'i'))

const marker = (link) => {
	const [lat, lng] = ['mlat', 'mlon'].map((name) => pairAt(`[?&]${name}=${DEGREES}`)(link))
	return lat && lng && `${lat}, ${lng}`
}

const PINS = [
	pairAt(`!3d${DEGREES}!4d${DEGREES}`),
	marker,
	...['coordinate', 'q', 'query', 'destination', 'daddr', 'address', 'marker'].map(parameter),
	textAt(/\/maps\/(?:place|search)\/([^/?]*)/i),
	// `geo:0,0` stands for "see the query".
	pairAt(`^geo:(?!0,0\\b(?!\\.))${DEGREES}, ?${DEGREES}`),
	(link) => !/\bgoogle\./i.test(link) && parameter('ll')(link),
]

const MAP_CENTRES = [
	pairAt(`/@${DEGREES},${DEGREES}`),
	pairAt(`#map=[\\d.]+/${DEGREES}/${DEGREES}`),
	...['ll', 'center'].map(parameter),
]

const firstIn = (link, finders) => finders.reduce((found, find) => found || find(link), undefined)

/**
 * The coordinates in a pasted link, as `{ text, isPin }`, or null if there is no link. A share sheet may put the
 * place's name before it. Without a pin they are the middle of the map, which can lie streets away from the place.
 */
export const readMapLink = (pasted) => {
	const start = pasted.search(LINK)
	if (start < 0) {
		return null
	}
	const [link, ...rest] = pasted.slice(start).replace(/, /g, ',').split(/\s+/)
	if (rest.some((word) => LINK.test(word))) {
		throw unreadable('There is more than one link here. Paste only the one for this place.')
	}
	if (ROUTE.test(link)) {
		throw unreadable('This link is for a route, which has more than one place. Share the place itself.')
	}
	const pin = firstIn(link, PINS)
	const text = pin || firstIn(link, MAP_CENTRES)
	if (!text) {
		const cause = SHORT_LINK.test(link)
			? 'This short link holds no coordinates, and the app never goes online.'
			: 'This link holds no coordinates.'
		throw unreadable(`${cause} ${PASTE}`)
	}
	return { text, isPin: Boolean(pin) }
}
