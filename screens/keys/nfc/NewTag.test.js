import { screen } from '@testing-library/react-native'

import { button, expectState, OTHER_TAG, startBlock, startWithBlocks, unlockWith } from '../../../testing/keySteps'
import { blockRow, phone, press } from '../../../testing/startApp'
import { TAG } from '../../../testing/storeSteps'

const openSetup = async (...blocks) => {
	await startWithBlocks(...blocks)
	await startBlock('NFC', 'Evening')
}

const tapTwice = async (id) => {
	await phone.tapTag(id)
	await phone.tapTag(id)
}

const expectRefusalThenRecovery = async (message) => {
	expect(screen.getByRole('alert')).toHaveTextContent(message)
	expect(button('Save')).toBeDisabled()
	expect(await phone.running()).toMatchObject({ reader: false })
	await press('Retry')
	await tapTwice(TAG)
	expect(button('Save')).toBeEnabled()
}

test('a tag is read twice, however its id is spelt, and the id is stored nowhere', async () => {
	await openSetup()
	expect(screen.getByText('Hold your tag near the top of the phone.')).toBeOnTheScreen()
	await phone.tapTag('04:a1:b2:c3:d4:e5:80')
	expect(screen.getByText(/Tap 2 of 2/)).toBeOnTheScreen()
	expect(button('Save')).toBeDisabled()
	await phone.tapTag(TAG)
	expect(await phone.running()).toMatchObject({ reader: false })
	await press('Save')
	await press('Block Now')
	await unlockWith('Evening', TAG)
	expectState('Evening', 'Unlocked')
	expect(JSON.stringify(await phone.dump())).not.toMatch(/04.?a1.?b2.?c3.?d4.?e5.?80/i)
})

test.each([
	['a changing id', ['27AABBCCDDEE01', '27AABBCCDDEE02'], /different IDs/],
	['a random id, at the first read', ['08EC947F'], /random ID/],
	['an empty id', [''], /gave no ID/],
	['no id', [undefined], /gave no ID/],
])('%s is refused, with the reason', async (_, reads, message) => {
	await openSetup()
	for (const id of reads) await phone.tapTag(id)
	await expectRefusalThenRecovery(message)
})

test.each([
	['cancelled', /cancelled/],
	['timeout', /in time/],
	['busy', /busy/],
	['lost', /moved away/],
	['failed', /could not be read/],
])('a %s read has its own message and Retry', async (code, message) => {
	await openSetup()
	await phone.tapTag(OTHER_TAG)
	await phone.failTag(code)
	await expectRefusalThenRecovery(message)
})

test('a reader that never answers ends in an error', async () => {
	await phone.setFault('readerSilent', true)
	await openSetup()
	await phone.advance(65)
	await phone.setFault('readerSilent', null)
	await expectRefusalThenRecovery(/did not answer/)
})

test('the reader closes in the background and on leaving, and opens again on return', async () => {
	await openSetup()
	await phone.leaveApp()
	expect(await phone.running()).toMatchObject({ reader: false })
	await phone.openApp()
	expect(await phone.running()).toMatchObject({ reader: true })
	expect(screen.queryByRole('alert')).toBeNull()
	await press('Back')
	expect(await phone.running()).toMatchObject({ reader: false })
})

test('the reason for refusing a tag is still there after a visit to another app', async () => {
	await openSetup()
	await phone.tapTag('08EC947F')
	await phone.leaveApp()
	await phone.openApp()
	await expectRefusalThenRecovery(/random ID/)
})

test('a tag may serve two blocks, and unlocks only the one on screen', async () => {
	await openSetup({ apps: ['News'], blocking: true })
	await tapTwice(TAG)
	expect(screen.getByText(/already the key of “Work”/)).toBeOnTheScreen()
	await press('Save')
	await press('Block Now', blockRow('Evening'))
	await unlockWith('Evening', TAG)
	await press('Done')
	expect(await phone.shielded()).toEqual(['News'])
})
