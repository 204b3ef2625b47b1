import { createTempFile } from '../../../device/files'
import { pictureOf } from '../../../device/picture'
import { saveToPhotos, shareFile } from '../../../device/share'
import { reportingTrouble } from '../../../store/troubles'
import { showToast } from '../../../ui/toast'

import { SHEET } from './PrintSheet'

/** Twice the drawing's size, which prints 10 cm wide at 300 dots an inch. */
const PIXELS = { width: SHEET.width * 2, height: SHEET.height * 2 }

const fileNameOf = (name) => `${name.replace(/[\\/:*?"<>|.\s]+/g, ' ')} key.png`.trim()

export const toShareSheet = (path) => shareFile({ path, type: 'image/png' })

export const toPhotos = async (path) => {
	await saveToPhotos(path)
	showToast('Added to Photos')
}

/**
 * Hands the picture to `deliver` if `guard` passes at the last moment, and leaves no file behind. A share sheet or a
 * prompt can stay open for hours, so `guard` is asked again when `hidden` resolves, and a refusal takes the file away.
 */
export const sendSheet =
	({ svg, name, guard, deliver, hidden }) =>
	async (dispatch) => {
		const picture = await pictureOf(svg, PIXELS)
		const file = await createTempFile(fileNameOf(name))
		try {
			await file.appendBase64(picture)
			await dispatch(guard)
			const delivery = deliver(file.path)
			await Promise.race([delivery, hidden.then(() => dispatch(guard)).then(() => delivery)])
		} finally {
			// The page may have gone by now, so a failure shows on Home.
			await dispatch(reportingTrouble('tempFiles', file.remove))
		}
	}
