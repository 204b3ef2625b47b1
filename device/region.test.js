import { decimalSeparator, isMetric, utcOffsetAt } from './region'

jest.mock('react-native-localize', () => ({
	getNumberFormatSettings: () => ({ decimalSeparator: ',', groupingSeparator: '.' }),
	usesMetricSystem: () => true,
}))

test('the number format and the measures are the phone’s own', () => {
	expect([decimalSeparator(), isMetric()]).toEqual([',', true])
})

test.each([
	[300, -18_000],
	[0, 0],
	[-345, 20_700],
])('%d minutes behind UTC is an offset of %d seconds', (minutes, offset) => {
	jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValueOnce(minutes)

	expect(utcOffsetAt(1_804_514_400)).toBe(offset)
})
