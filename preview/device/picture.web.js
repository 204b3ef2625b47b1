import { rasterise } from '../page/rasterise'
import { call } from '../phone/process'
import { track } from '../phone/settle'

export const pictureOf = (svg, size) =>
	call(async () => {
		const canvas = await track(rasterise(svg.elementRef.current, size))
		return canvas.toDataURL('image/png').split(',')[1]
	})
