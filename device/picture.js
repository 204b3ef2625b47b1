import { failure } from './parts/failure'

/**
 * iOS takes the size as a canvas and paints the drawing on it as large as it is mounted, without scaling. So a drawing
 * with a size of its own is pictured at that size, or it would be cropped or left in a corner.
 */
export const pictureOf = (svg, { width, height }) =>
	new Promise((resolve, reject) => {
		const canvas = { width: Number(svg.props.width) || width, height: Number(svg.props.height) || height }
		const done = (base64) => (base64 ? resolve(base64) : reject(failure('The picture could not be drawn. Try again.')))
		svg.toDataURL(done, canvas)
	})
