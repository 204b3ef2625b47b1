/* global TextEncoder */
const MOST_BYTES = 255

const bytesOf = (text) => new TextEncoder().encode(text).length

/** A name that iOS's disk takes. One that is too long loses the end of its stem, and keeps its extension. */
export const fileName = (wanted) => {
	const [, stem, extension] = wanted.replaceAll('/', '-').match(/^(.*?)(\.\w{1,8}|)$/s)
	const letters = [...stem]
	while (bytesOf(letters.join('') + extension) > MOST_BYTES) letters.pop()
	return letters.join('') + extension
}
