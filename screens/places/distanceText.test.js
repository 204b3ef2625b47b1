import { distanceText } from './distanceText'

test.each([
	[0, '0 m'],
	[400.4, '400 m'],
	[1000, '1000 m'],
	[1249, '1.2 km'],
	[99_990, '100 km'],
	[5_837_400, '5,837 km'],
])('%d metres read %s', (metres, text) => expect(distanceText(metres)).toBe(text))
