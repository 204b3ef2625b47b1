import { CORNER, SPACE } from './metrics'
import { PALETTES, TINTS } from './palettes'
import { FONT, TYPE } from './type'

const hexAlpha = (opacity) =>
	Math.round(opacity * 255)
		.toString(16)
		.padStart(2, '0')

const navigationFont = (fontFamily) => ({ fontFamily, fontWeight: 'normal' })

const themeOf = (scheme) => {
	const colors = PALETTES[scheme]
	const dark = scheme === 'dark'
	return {
		scheme,
		colors,
		/** A see-through wash of a tone, at one of the strengths in `TINTS`. */
		tint: (tone, strength) => colors.fill[tone] + hexAlpha(TINTS[strength]),
		/** The box of an input. It is flat, so that the browser's time and date inputs can take it too. */
		field: {
			...CORNER.field,
			minHeight: 50,
			paddingHorizontal: SPACE.lg,
			borderWidth: 1.5,
			borderStyle: 'solid',
			borderColor: colors.border,
			backgroundColor: colors.card,
		},
		fieldText: { fontFamily: TYPE.body.fontFamily, fontSize: TYPE.body.fontSize, color: colors.text.main },
		navigation: {
			dark,
			colors: {
				primary: colors.text.accent,
				background: colors.page,
				card: colors.page,
				text: colors.text.main,
				border: colors.card,
				notification: colors.fill.danger,
			},
			fonts: {
				regular: navigationFont(FONT.regular),
				medium: navigationFont(FONT.medium),
				bold: navigationFont(FONT.semiBold),
				heavy: navigationFont(FONT.black),
			},
		},
	}
}

export const THEMES = { light: themeOf('light'), dark: themeOf('dark') }
