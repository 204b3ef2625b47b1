import { latestOnly } from './latestOnly'

test('values that arrive during a call are dropped, except the last', async () => {
	const handled = []
	const feed = latestOnly(async (value) => handled.push(value))
	await Promise.all(['a', 'b', 'c', 'd'].map(feed))
	await feed('e')
	expect(handled).toEqual(['a', 'd', 'e'])
})
