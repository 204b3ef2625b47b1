import { breathe, now, setTimer } from './clock'

beforeEach(() => jest.useFakeTimers({ now: 1799218800999 }))

test('now is in whole seconds', () => {
	expect(now()).toBe(1799218800)
})

test('a timer fires once its seconds have passed, unless cancelled', () => {
	const fired = []
	setTimer(14 * 86400, () => fired.push(now()))
	setTimer(1, () => fired.push('cancelled'))()
	jest.runAllTimers()

	expect(fired).toEqual([1799218800 + 14 * 86400])
})

test('breathing lets a waiting task run first', async () => {
	const order = []
	setTimeout(() => order.push('task'), 0)
	breathe().then(() => order.push('breathed'))
	await jest.runAllTimersAsync()

	expect(order).toEqual(['task', 'breathed'])
})
