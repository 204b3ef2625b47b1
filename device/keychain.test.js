import { NativeModules } from 'react-native'

import { listSecrets, readSecret, removeSecret, writeSecret } from './keychain'

const items = new Map([['another.library', { password: 'theirs' }]])
const native = {
	setGenericPasswordForOptions: jest.fn(async ({ service, accessible }, username, password) => {
		items.set(service, { username, password, accessible })
		return { service, storage: 'keychain' }
	}),
	getGenericPasswordForOptions: jest.fn(async ({ service }) => items.get(service) ?? false),
	resetGenericPasswordForOptions: async ({ service }) => items.delete(service) || true,
	getAllGenericPasswordServices: async () => [...items.keys()],
}
NativeModules.RNKeychainManager = native

test('keeps each name apart, on this device only, and lists only its own', async () => {
	await writeSecret('a', 'one')
	await writeSecret('b', 'two')
	expect([await readSecret('a'), await readSecret('b')]).toEqual(['one', 'two'])
	expect(items.get('physical-blocker.a').accessible).toBe('AccessibleWhenUnlockedThisDeviceOnly')

	await removeSecret('a')
	expect(await readSecret('a')).toBeNull()
	expect(await listSecrets()).toEqual(['b'])
})

test('a locked keychain is an error, not an absent key', async () => {
	const locked = Object.assign(new Error('User interaction is not allowed.'), {
		code: 'E_AUTH_INTERACTION_NOT_ALLOWED',
	})
	native.getGenericPasswordForOptions.mockRejectedValueOnce(locked)
	native.setGenericPasswordForOptions.mockRejectedValueOnce(locked)

	await expect(readSecret('a')).rejects.toMatchObject({
		message: 'Your saved codes could not be read. Try again in a moment.',
		cause: locked,
	})
	await expect(writeSecret('a', 'one')).rejects.toThrow('could not keep a copy')
})
