import { canReadTags } from './hardware'

const mockIsTablet = jest.fn()
jest.mock('react-native-device-info', () => ({ isTablet: () => mockIsTablet() }))

test.each([
	[false, true],
	[true, false],
])('with tablet %s the answer is %s, at once', (tablet, expected) => {
	mockIsTablet.mockReturnValue(tablet)

	expect(canReadTags()).toBe(expected)
})
