import { screen } from '@testing-library/react-native'

import { blockRow, phone, pickApps, press, setValue, startApp, type } from '../../testing/startApp'
import { addBlock, HOME, metresFrom, startOnboarded } from '../../testing/storeSteps'

const save = () => screen.getByRole('button', { name: 'Save' })
const expectText = (text) => expect(screen.getByText(text)).toBeOnTheScreen()
const watchedPlace = async () => (await phone.dump()).regions[0]

const openSetup = async () => {
	await startApp()
	await phone.moveTo(HOME)
	await press('Continue')
	await type('Name', 'Flat')
	await pickApps('Clips')
	await press('Location')
	await press('Next')
}

const openSaved = async () => {
	await addBlock(await startOnboarded(), { name: 'Flat', method: 'LOCATION' })
	await phone.quitApp()
	await startApp()
	await press('Edit', blockRow('Flat'))
	await press('Change place')
}

test('acceptance check 6: a place saved with two taps blocks at 400 m and unlocks at 50 m', async () => {
	await openSetup()
	expect(save()).toBeDisabled()
	expect(await phone.running()).toMatchObject({ watches: 0 })
	await press('Use current location')
	expectText('40.70000')
	expectText('-74.00000')
	await press('Save')
	expect(await watchedPlace()).toMatchObject({ ...HOME, radius: 150 })
	expect(await phone.running()).toMatchObject({ watches: 0 })

	await phone.moveTo(metresFrom(HOME, 400))
	expect(blockRow('Flat').getByText('Blocking')).toBeOnTheScreen()
	await phone.moveTo(metresFrom(HOME, 50))
	expect(blockRow('Flat').getByText('Unlocked')).toBeOnTheScreen()
})

test.each([
	['denied', 'Location access is off'],
	['whenInUse', 'Set location access to Always'],
	['approximate', 'Precise Location is off'],
	['servicesOff', 'Location Services are off'],
])('with location %s it says what to change, and recovers', async (value, title) => {
	await phone.setPermission('location', value)
	await openSetup()
	await press('Use current location')
	expectText(title)
	expect(save()).toBeDisabled()
	await press('Open Settings')
	expect(await phone.counts()).toMatchObject({ settingsOpened: 1, fixes: 0 })

	await phone.setPermission('location', 'always')
	expect(screen.queryByText(title)).toBeNull()
	expect(save()).toBeEnabled()
})

test('it shows the accuracy improving, waits for a good fix and saves the latest', async () => {
	await openSetup()
	await phone.moveTo({ ...HOME, accuracy: 800 })
	await press('Use current location')
	expectText(/too poor.*800 m.*Wi-Fi/)
	await phone.moveTo({ ...HOME, accuracy: 101 })
	expectText(/too poor.*101 m/)
	expect(save()).toBeDisabled()

	await phone.moveTo({ lat: 40.701, lng: -74, accuracy: 12 })
	expectText('Good signal. Accurate to 12 m.')
	await setValue('Radius', 140)
	expectText(/notices small circles late/)
	await setValue('Radius', 1000)
	expect(screen.queryByText(/notices small circles late/)).toBeNull()
	await press('Save')
	expect(await watchedPlace()).toMatchObject({ lat: 40.701, radius: 1000 })
})

test('silence and a stale position are explained, and a new fix puts them right', async () => {
	await openSetup()
	await phone.setFault('noFixes', true)
	await press('Use current location')
	expectText('Finding your position…')
	await phone.advance(20)
	expectText(/No position yet.*window/)

	await phone.setFault('noFixes', null)
	await phone.advance(20)
	await phone.setFault('noFixes', true)
	await phone.advance(20)
	await phone.advance(15)
	await press('Save')
	expectText(/needs a fresh position/)
	await phone.advance(5)
	expectText(/too old to use/)
	expect(save()).toBeDisabled()

	await phone.setFault('noFixes', null)
	await phone.advance(20)
	await press('Save')
	expect(await watchedPlace()).toMatchObject(HOME)
})

test('a saved place is shown and kept, without taking a position', async () => {
	await openSaved()
	await phone.moveTo(metresFrom(HOME, 100))
	expectText('40.70000')
	expect(await phone.running()).toMatchObject({ watches: 0 })

	await press('Use current location')
	await press('Keep the old place')
	await press('Save')
	expect(await watchedPlace()).toMatchObject({ ...HOME, radius: 150 })
})

test('a new radius keeps the centre, wherever the user is', async () => {
	await openSaved()
	await phone.moveTo(metresFrom(HOME, 100))
	await setValue('Radius', 500)
	await press('Save')
	expect(await watchedPlace()).toMatchObject({ ...HOME, radius: 500 })
})

test('Use current location moves the centre, and says so', async () => {
	await openSaved()
	const here = metresFrom(HOME, 100)
	await phone.moveTo(here)
	await setValue('Radius', 500)
	await press('Use current location')
	expectText('The centre will become where you are now, 100 m from the old one.')
	await press('Save')
	expect(await watchedPlace()).toMatchObject({ lat: here.lat, radius: 500 })
})

test('leaving in the middle of an edit takes the controls away', async () => {
	await openSaved()
	await setValue('Radius', 1000)
	await phone.moveTo(metresFrom(HOME, 400))
	expectText('“Flat” is blocking. Unlock it to change its place.')
	expect(screen.queryByLabelText('Radius')).toBeNull()
	expect(screen.queryByRole('button', { name: 'Use current location' })).toBeNull()
	await press('Save')
	expect(await watchedPlace()).toMatchObject({ ...HOME, radius: 150 })
	expect(await phone.shielded()).toEqual(['Clips'])
})
