import { DeviceEventEmitter, NativeModules } from 'react-native'

import { watchFixes } from './location'

const native = {
	setConfiguration: jest.fn(),
	startObserving: jest.fn(),
	stopObserving: jest.fn(),
	addListener: () => {},
	removeListeners: () => {},
}
NativeModules.RNCGeolocation = native

const sendFix = () =>
	DeviceEventEmitter.emit('geolocationDidChange', {
		coords: { latitude: 48.85, longitude: 2.35, accuracy: 12.5 },
		timestamp: 1799218800999.7,
	})

beforeEach(() => jest.clearAllMocks())

test('watches at best accuracy without prompting, and gives whole seconds', () => {
	const onFix = jest.fn()
	const stop = watchFixes(onFix, jest.fn())
	sendFix()
	stop()
	sendFix()

	expect(native.setConfiguration).toHaveBeenCalledWith(expect.objectContaining({ skipPermissionRequests: true }))
	expect(native.startObserving).toHaveBeenCalledWith({ enableHighAccuracy: true, distanceFilter: 0 })
	expect(onFix.mock.calls).toEqual([[{ lat: 48.85, lng: 2.35, accuracy: 12.5, at: 1799218800 }]])
})

test('overlapping watches stop one by one, and the last turns location off', () => {
	const [first, second, third] = [jest.fn(), jest.fn(), jest.fn()]
	const stopFirst = watchFixes(first, jest.fn())
	const stopSecond = watchFixes(second, jest.fn())
	stopFirst()
	const stopThird = watchFixes(third, jest.fn())
	stopSecond()
	stopSecond()
	sendFix()
	expect([first, second, third].map((listener) => listener.mock.calls.length)).toEqual([0, 0, 1])
	expect(native.stopObserving).not.toHaveBeenCalled()

	stopThird()
	expect(native.stopObserving).toHaveBeenCalledTimes(1)
})

test.each([
	[2, 'Unable to retrieve location.', []],
	[2, 'Unable to retrieve location due to a network failure', []],
	[2, 'This application is not authorized to use location services', ['denied']],
	[1, 'User denied access to location services.', ['denied']],
])('error %i "%s" is reported as %j', (code, message, reported) => {
	const codes = []
	const stop = watchFixes(jest.fn(), (error) => codes.push(error.code))
	DeviceEventEmitter.emit('geolocationError', { code, message })
	stop()

	expect(codes).toEqual(reported)
})
