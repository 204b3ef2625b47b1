import { mergedWindowsOf } from './merged'

const timed = (weekdays, from, to, more) => ({
	blockId: 'work',
	kind: 'TIMED',
	weekdays,
	startMin: from * 60,
	endMin: to * 60,
	enabled: true,
	...more,
})
const window = (weekdays, from, hours) => ({ weekdays, startMin: from * 60, minutes: hours * 60 })

test.each([
	['alone', timed([1], 9, 17), [], []],
	['touching another', timed([1], 9, 17), [timed([1], 17, 20)], []],
	['swallowing another', timed([1], 9, 17), [timed([1], 10, 11)], []],
	['over another block’s', timed([1], 9, 17), [timed([1], 16, 21, { blockId: 'sleep' })], []],
	['over one that is off', timed([1], 9, 17), [timed([1], 16, 21, { enabled: false })], []],
	['that is off', timed([1], 10, 11, { enabled: false }), [timed([1], 9, 17)], []],
	['inside another', timed([1], 10, 11), [timed([1], 9, 17)], [window([1], 9, 8)]],
	['overlapping on some days', timed([1, 2, 3], 16, 21), [timed([1, 3, 5], 9, 17)], [window([1, 3], 9, 12)]],
	[
		'overlapping in two ways',
		timed([1, 2], 16, 21),
		[timed([1], 9, 17), timed([2], 20, 6)],
		[window([1], 9, 12), window([2], 16, 14)],
	],
	['reached from Saturday night', timed([0], 5, 9), [timed([6], 22, 6)], [window([6], 22, 11)]],
	['joining two whole days', timed([1], 22, 6), [timed([1, 2], 0, 0, { kind: 'ALL_DAY' })], [window([1], 0, 48)]],
])('the merged windows of a schedule %s', (_, schedule, others, merged) => {
	expect(mergedWindowsOf([...others, schedule], schedule)).toEqual(merged)
})
