import { freshPhone } from './freshPhone'

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default)

const requests = []

// The attempt is recorded as well as refused, so that catching the error does not hide it.
for (const name of ['fetch', 'XMLHttpRequest', 'WebSocket']) {
	global[name] = function refuse(address) {
		requests.push(`${name} ${address ?? ''}`)
		throw new Error(`The app must never use the network, but it called ${name}.`)
	}
}

beforeEach(() => {
	freshPhone()
})

afterEach(() => {
	expect(requests.splice(0)).toEqual([])
})
