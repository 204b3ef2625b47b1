/** Each weight is a family of its own, under its PostScript name. */
export const FONT = {
	regular: 'Rubik-Regular',
	medium: 'Rubik-Medium',
	semiBold: 'Rubik-SemiBold',
	black: 'Rubik-Black',
}

export const TYPE = {
	hero: { fontFamily: FONT.black, fontSize: 60, lineHeight: 68, letterSpacing: -1 },
	title: { fontFamily: FONT.semiBold, fontSize: 30, lineHeight: 36, letterSpacing: -0.5 },
	figure: { fontFamily: FONT.medium, fontSize: 24, lineHeight: 30 },
	heading: { fontFamily: FONT.medium, fontSize: 20, lineHeight: 26 },
	item: { fontFamily: FONT.medium, fontSize: 18, lineHeight: 24 },
	button: { fontFamily: FONT.semiBold, fontSize: 16, lineHeight: 22 },
	label: { fontFamily: FONT.medium, fontSize: 16, lineHeight: 22 },
	body: { fontFamily: FONT.regular, fontSize: 16, lineHeight: 23 },
	detail: { fontFamily: FONT.medium, fontSize: 14, lineHeight: 20 },
	caption: { fontFamily: FONT.regular, fontSize: 14, lineHeight: 20 },
	small: { fontFamily: FONT.medium, fontSize: 12, lineHeight: 16 },
}

/** How far a variant follows the phone's text size. Large type stops sooner, so a word still fits a narrow phone. */
export const MAX_SCALE = { hero: 1, title: 1.4, figure: 1.5, heading: 1.7 }
export const DEFAULT_MAX_SCALE = 2
