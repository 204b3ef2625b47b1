import { screen } from '@testing-library/react-native'

import {
	BARCODE,
	button,
	expectState,
	expectText,
	readCode,
	saveNewKey,
	startBlock,
	startWithBlocks,
	storedCodes,
	unlockWith,
	WRONG_KEY,
} from '../../../testing/keySteps'
import { phone, press } from '../../../testing/startApp'

const OTHER = '20123451'

const openSetup = async () => {
	await startWithBlocks()
	await startBlock('QR')
	await press('Use a barcode')
}

test('one showing is one read, however many frames it lasts', async () => {
	await openSetup()
	await phone.showCode(BARCODE, 50)
	expectText(/^Scan 2 of 2/)
	expect(button('Save')).toBeDisabled()
	await phone.showCode(BARCODE)
	expect(button('Save')).toBeEnabled()
	expect(await phone.haptics()).toEqual(['tap', 'success'])
	expect(await phone.running()).toMatchObject({ camera: false })
})

test('a UPC-A code and its EAN-13 form are one key, and another product is not', async () => {
	await openSetup()
	await phone.showCode('412345678903')
	await phone.showCode('0412345678903')
	await press('Save')
	await press('Block Now')
	await unlockWith('Work', OTHER)
	expectText(WRONG_KEY)
	await phone.showCode('412345678903')
	expectState('Work', 'Unlocked')
})

test('two different barcodes start the count again', async () => {
	await openSetup()
	await phone.showCode(OTHER)
	await phone.showCode(BARCODE)
	expect(screen.getByRole('alert')).toHaveTextContent(/different barcodes/)
	await phone.showCode(BARCODE)
	expect(screen.getByRole('alert')).toHaveTextContent(/^Got it/)
	expect(button('Save')).toBeDisabled()
	await phone.showCode(BARCODE)
	expect(button('Save')).toBeEnabled()
})

test('a QR code on the same pack is refused, and does not undo the first read', async () => {
	await openSetup()
	await phone.showCode(BARCODE)
	await phone.showCode('https://example.com/recipes')
	expect(screen.getByRole('alert')).toHaveTextContent(/not a product barcode/)
	await phone.showCode(BARCODE)
	expect(button('Save')).toBeEnabled()
})

test('a code that was only glanced at goes with the save, which says so first', async () => {
	await openSetup()
	await phone.showCode(BARCODE)
	await phone.showCode(BARCODE)
	expectText('Saving discards the QR code that you skipped.')
	await press('Save')
	expect([button('Finish set-up'), await storedCodes()]).toEqual([null, []])
})

test('a code that may have been printed waits on, and becomes a spare', async () => {
	await startWithBlocks()
	await startBlock('QR')
	const code = await readCode()
	await press('Share')
	await press('Use a barcode')
	await saveNewKey(BARCODE)
	await press('Finish set-up')
	await saveNewKey(code)
	expectText('Unlocks with your barcode or your code')
})

test('with the camera denied, the way back to the same code stays open', async () => {
	await phone.setPermission('camera', 'denied')
	await openSetup()
	expect(button('Open Settings')).toBeOnTheScreen()
	const [code] = await storedCodes()
	await press('Print a code instead')
	expect(await readCode()).toBe(code)
})
