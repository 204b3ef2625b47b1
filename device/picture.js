import { failure } from './parts/failure'

/** iOS takes the size as a canvas and does not scale the drawing to it, so it must be the size of the mounted view. */
export const pictureOf = (svg, { width, height }) =>
	new Promise((resolve, reject) => {
		const done = (base64) => (base64 ? resolve(base64) : reject(failure('The picture could not be drawn. Try again.')))
		svg.toDataURL(done, { width, height })
	})
