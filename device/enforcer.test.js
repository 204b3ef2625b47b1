import { DeviceEventEmitter, NativeModules } from 'react-native'

import { NO_HOLDS } from '../rules/enforcer/holds'
import { onEnforcerChange, readPlan, wake, writePlan } from './enforcer'

const install = (methods) => {
	NativeModules.BlockerModule = { addListener: jest.fn(), removeListeners: jest.fn(), ...methods }
	return NativeModules.BlockerModule
}

test('a wake-up travels as JSON text both ways', async () => {
	const native = install({ wake: jest.fn().mockResolvedValue('{"now":5,"journal":[]}') })
	const request = { fix: { lat: 1, lng: 2, accuracy: 3, at: 4 }, since: 1, zone: 'UTC' }

	expect(await wake(request)).toEqual({ now: 5, journal: [], remembered: null, position: null })
	await wake()
	expect(native.wake.mock.calls.map(([text]) => JSON.parse(text))).toEqual([request, {}])
})

test('remembered holds get back the nulls that Swift leaves out', async () => {
	const holds = { a: { manual: true, side: 'far' } }
	install({ wake: jest.fn().mockResolvedValue(JSON.stringify({ remembered: { rev: 3, holds, stoodAt: 5 } })) })

	expect((await wake()).remembered).toStrictEqual({ rev: 3, holds: { a: { ...NO_HOLDS, ...holds.a } }, stoodAt: 5 })
})

test('no plan is null, an empty one is text, and a failed read rejects', async () => {
	const native = install({ readPlan: jest.fn() })
	native.readPlan.mockResolvedValueOnce(undefined).mockResolvedValueOnce('').mockRejectedValueOnce(new Error('Busy'))

	expect(await readPlan()).toBeNull()
	expect(await readPlan()).toBe('')
	await expect(readPlan()).rejects.toThrow('Busy')
})

test('the plan is sent untouched', async () => {
	const native = install({ writePlan: jest.fn().mockResolvedValue('{"written":false,"problems":[]}') })

	expect(await writePlan('{ "rev": 1 }')).toEqual({ written: false, problems: [] })
	expect(native.writePlan).toHaveBeenCalledWith('{ "rev": 1 }')
})

test('a listener hears changes until it unsubscribes', () => {
	install()
	const listener = jest.fn()

	const stop = onEnforcerChange(listener)
	DeviceEventEmitter.emit('enforcerChange')
	stop()
	DeviceEventEmitter.emit('enforcerChange')

	expect(listener).toHaveBeenCalledTimes(1)
})

test('a build without the native module says so', async () => {
	delete NativeModules.BlockerModule

	await expect(wake()).rejects.toThrow('no Screen Time module')
})
