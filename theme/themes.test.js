import { TINTS } from './palettes'
import { THEMES } from './themes'

const channels = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255)

/** Lays see-through colours over an opaque one, lowest first. */
const flatten = (layers) =>
	layers
		.map(channels)
		.reduce((under, [r, g, b, alpha = 1]) => [r, g, b].map((value, i) => value * alpha + under[i] * (1 - alpha)))

const luminance = (layers) => {
	const [r, g, b] = flatten(layers).map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4))
	return 0.2126 * r + 0.7152 * g + 0.0722 * b
}

const contrast = (color, layers) => {
	const [a, b] = [luminance([color]) + 0.05, luminance(layers) + 0.05]
	return Math.max(a / b, b / a)
}

test('the measure gives the ratios that WCAG publishes', () => {
	expect(contrast('#000000', ['#FFFFFF'])).toBeCloseTo(21)
	expect(contrast('#767676', ['#FFFFFF'])).toBeCloseTo(4.54, 2)
})

describe.each(Object.entries(THEMES))('the %s theme', (_, { colors, tint }) => {
	test.each(Object.keys(colors.text))('%s text reads on every surface', (tone) => {
		for (const surface of [colors.page, colors.card, colors.well]) {
			expect(contrast(colors.text[tone], [surface])).toBeGreaterThanOrEqual(4.5)
		}
	})

	test.each(Object.keys(colors.fill))('its own, main and soft text read on every %s tint', (tone) => {
		for (const surface of [colors.page, colors.card]) {
			for (const strength of Object.keys(TINTS)) {
				for (const text of [tone, 'main', 'soft']) {
					expect(contrast(colors.text[text], [surface, tint(tone, strength)])).toBeGreaterThanOrEqual(4.5)
				}
			}
		}
	})

	test.each(['accent', 'danger'])('a label reads on a filled %s button', (tone) => {
		expect(contrast(colors.onFill, [colors.fill[tone]])).toBeGreaterThanOrEqual(4.5)
	})

	test('the tick or thumb of a locked control stands out from its grey', () => {
		expect(contrast(colors.onFill, [colors.fill.soft])).toBeGreaterThanOrEqual(3)
	})

	test('an empty radio or check box stands out from its card', () => {
		expect(contrast(colors.fill.soft, [colors.card])).toBeGreaterThanOrEqual(3)
	})
})
