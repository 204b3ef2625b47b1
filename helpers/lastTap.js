/** A second tap this soon, and this near to the first, is the rest of a double tap. */
const DOUBLE_TAP_MS = 400
export const REACH = 32

const listeners = new Set()
let last = null
let timer

const set = (tap) => {
	last = tap
	listeners.forEach((listener) => listener())
}

/** A press by keyboard or by a test has no spot, and is never part of a double tap. */
const spotOf = (event) => {
	const { clientX, clientY, pageX, pageY } = event?.nativeEvent ?? {}
	const [x, y] = [clientX ?? pageX, clientY ?? pageY]
	return x || y ? { x, y } : null
}

/** Remembers where a control was tapped, for as long as a second tap could follow. `covered` asks for a `TapCover`. */
export const noteTap = (event, { control, covered }) => {
	const spot = spotOf(event)
	if (!spot) return
	clearTimeout(timer)
	set({ ...spot, control, covered })
	// The time runs from after the render that the tap causes, which a second tap has to wait for too.
	timer = setTimeout(() => (timer = setTimeout(set, DOUBLE_TAP_MS, null)))
}

/** Covers the last tap after all, because something has come up under it. */
export const coverLastTap = () => {
	if (last && !last.covered) set({ ...last, covered: true })
}

/** `{ x, y, control }` while the last tap's spot is covered, else null. */
export const coveredTap = () => (last?.covered ? last : null)

export const onTapChange = (listener) => {
	listeners.add(listener)
	return () => listeners.delete(listener)
}

export const isSecondTap = (event) => {
	const [first, second] = [coveredTap(), spotOf(event)]
	return Boolean(first && second) && Math.max(Math.abs(first.x - second.x), Math.abs(first.y - second.y)) <= REACH
}
