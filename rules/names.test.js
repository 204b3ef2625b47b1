import { cleanName, isSameName, nameLength } from './names'

test.each([
	['👨‍👩‍👧‍👦', 1],
	['🇫🇷 Cafe\u0301 ', 6],
])('“%s” has %i characters', (name, length) => {
	expect(nameLength(name)).toBe(length)
})

test.each([
	['  Deep work ', 'Deep work'],
	['\u202EWork', 'Work'],
	['\u200B\u200D \u3164\uFE0F', ''],
	['👨‍👩‍👧‍👦'.repeat(40), '👨‍👩‍👧‍👦'.repeat(40)],
])('%j is stored as %j', (typed, stored) => {
	expect(cleanName(typed)).toBe(stored)
})

test('a name that is too long is refused with its length', () => {
	expect(() => cleanName('a'.repeat(41))).toThrow('has 41')
	expect(() => cleanName(`a${'\u0301'.repeat(2000)}`)).toThrow('too many accents')
})

test('names that differ only in case, spacing or hidden characters are the same', () => {
	expect([' deep  WORK', 'Deep\u200B work', 'Deep works'].map((name) => isSameName(name, 'Deep work'))).toEqual([
		true,
		true,
		false,
	])
	expect([isSameName('Cafe\u0301', 'Café'), isSameName('Cafe', 'Café')]).toEqual([true, false])
})
