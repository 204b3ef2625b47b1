import { NativeModules } from 'react-native'

import { readTag, stopReading } from './nfc'

const CLOSING_MS = 2500
const TAG = { tech: 'mifare', id: '04A1B2C3D4E580' }

// The library's Swift side: one session at a time, and a cancel that answers once the sheet has closed.
let session = null
let refusals = []
const native = {
	addListener: () => {},
	removeListeners: () => {},
	requestTechnology: jest.fn((techs, options, reply) => {
		if (session) reply('Duplicated registration')
		else if (refusals.length > 0) reply(refusals.shift())
		else session = { reply }
	}),
	getTag: jest.fn((readNdef, reply) => reply(null, session.tag)),
	cancelTechnologyRequest: (reply) => {
		if (!session) return reply('Not even registered')
		if (session.closing) return reply('Duplicated registration')
		session.closing = true
		setTimeout(() => {
			if (!session.tag) session.reply('NFCError:200')
			session = null
			reply()
		}, CLOSING_MS)
	},
}
NativeModules.NfcManager = native

const wait = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000)
const outcome = (prompt = 'Hold it') => readTag(prompt).catch((error) => error)
const tap = (tag) => {
	session.tag = tag
	session.reply(null, 'mifare')
}
const endSession = (error) => {
	session.reply(error)
	session = null
}

beforeEach(() => {
	jest.useFakeTimers()
	jest.clearAllMocks()
	refusals = []
})

afterEach(async () => {
	await wait(10)
	if (session) throw new Error('The reader was not released.')
})

test('gives the id before the sheet has closed, without reading NDEF', async () => {
	const read = outcome()
	await wait(0)
	tap(TAG)

	expect(await read).toBe(TAG.id)
	expect(native.requestTechnology.mock.calls[0].slice(0, 2)).toMatchObject([
		['mifare', 'iso15693', 'IsoDep'],
		{ alertMessage: 'Hold it' },
	])
	expect(native.getTag.mock.calls[0][0]).toBe(false)
})

test('a second read straight after the first waits for the sheet', async () => {
	const both = outcome().then(async (first) => [first, await outcome()])
	await wait(0)
	tap(TAG)
	await wait(3)
	expect(native.requestTechnology).toHaveBeenCalledTimes(1)
	await wait(1)
	tap(TAG)

	expect(await both).toEqual([TAG.id, TAG.id])
})

test('tries again while iOS is busy for a moment', async () => {
	refusals = ['NFCError:203', 'NFCError:203']
	const read = outcome()
	await wait(2)
	tap(TAG)

	expect(await read).toBe(TAG.id)
})

test('gives up on a reader that stays busy', async () => {
	refusals = Array(10).fill('NFCError:203')
	const read = outcome()
	await wait(4)

	expect(await read).toMatchObject({ code: 'busy' })
})

test.each([
	['NFCError:200', 'cancelled'],
	['NFCError:201', 'timeout'],
	['NFCError:100', 'lost'],
	['NFCError:2', 'failed'],
	['NFCError:202,NSCocoaErrorDomain:4099', 'failed'],
])('%s is reported as %s, in words', async (reply, code) => {
	const read = outcome()
	await wait(0)
	endSession(reply)

	expect(await read).toMatchObject({ code, message: expect.stringMatching(/\w+ \w+/) })
})

test.each([
	['that has gone is lost', {}, expect.objectContaining({ code: 'lost' })],
	['with an empty id is passed on for the rules to refuse', { tech: 'IsoDep', id: '' }, ''],
])('a tag %s', async (_, tag, result) => {
	const read = outcome()
	await wait(0)
	tap(tag)

	expect(await read).toEqual(result)
})

test('a read during another is refused and leaves the first open', async () => {
	const first = outcome()
	expect(await outcome()).toMatchObject({ code: 'busy' })
	await wait(5)
	tap(TAG)

	expect(await first).toBe(TAG.id)
})

test.each([
	['an open read', () => wait(0)],
	['a read that has not opened yet', () => {}],
])('stopping %s cancels it, and the next one works', async (_, before) => {
	const first = outcome()
	await before()
	stopReading()
	const second = outcome('Again')
	expect(await first).toMatchObject({ code: 'cancelled' })
	await wait(5)
	tap(TAG)

	expect(await second).toBe(TAG.id)
})

test('a read stopped while it waits for the sheet never opens the reader', async () => {
	const first = outcome()
	await wait(0)
	tap(TAG)
	await first
	const second = outcome()
	stopReading()
	await wait(10)

	expect(await second).toMatchObject({ code: 'cancelled' })
	expect(native.requestTechnology).toHaveBeenCalledTimes(1)
})
