import { badFile } from './problems'

const MAX_MEGABYTES = 50

export const requireSize = ({ size }) => {
	if (size > MAX_MEGABYTES * 1e6) {
		const megabytes = Math.ceil(size / 1e5) / 10
		throw badFile(`This file is ${megabytes} MB, and the limit is ${MAX_MEGABYTES} MB. Export it in shorter ranges.`)
	}
}

/** @param {string|null} text - Null if the bytes are not UTF-8. */
export const requireText = ({ name }, text) => {
	// UTF-16 with no byte-order mark passes for UTF-8 with a null after each letter.
	if (text === null || text.slice(0, 100).split('\0').length > 3) {
		throw badFile(
			/\.(csv|tsv|txt)$|^[^.]*$/i.test(name)
				? 'This file is not UTF-8 text. If it came from a spreadsheet, save it again as “CSV UTF-8”.'
				: 'This is not a CSV file. Choose an export, or save your spreadsheet as “CSV UTF-8” and choose that.',
		)
	}
	if (!/\S/.test(text)) {
		throw badFile('This file is empty. Choose one that has sessions in it.')
	}
}
