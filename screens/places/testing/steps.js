import { screen, within } from '@testing-library/react-native'

import { freshPhone } from '../../../testing/freshPhone'
import { startWithBlocks } from '../../../testing/keySteps'
import { blockRow, phone, press } from '../../../testing/startApp'
import { HOME, metresFrom } from '../../../testing/storeSteps'

export const FLAT = { name: 'Flat', method: 'LOCATION' }

/** As `startWithBlocks`, at home, in a region that counts in metres. */
export const startAtHome = async (...blocks) => {
	freshPhone({ locale: 'en-GB' })
	await phone.moveTo(HOME)
	await phone.set24Hour(true)
	return startWithBlocks(...blocks)
}

export const goTo = (metres, accuracy) => phone.moveTo(metresFrom(HOME, metres, accuracy))

export const strayAt = (metres, accuracy, fields) => phone.sendFix({ ...metresFrom(HOME, metres, accuracy), ...fields })

export const expectInRow = (name, text) => expect(blockRow(name).getByText(text)).toBeOnTheScreen()

export const watchedPlaces = async () => (await phone.dump()).regions

/** From Home, through Edit, to one of its rows. */
export const openFromEdit = async (name, row) => {
	await press('Edit', blockRow(name))
	await press(row)
}

const scrollerOf = (element) => (element.type === 'RCTScrollView' ? element : scrollerOf(element.parent))

/** The text shares the pinned footer with Save, so no scrolling can hide it. */
export const expectBesideSave = (text) => {
	const footer = within(scrollerOf(screen.getByRole('button', { name: 'Save' })))
	expect(footer.queryByRole('slider')).toBeNull()
	expect(footer.getByText(text)).toBeOnTheScreen()
}

/** The first text comes before the second on the page. */
export const expectAbove = (first, second) => {
	const texts = screen.getAllByText(/./)
	expect(texts.indexOf(screen.getByText(first))).toBeLessThan(texts.indexOf(screen.getByText(second)))
}
