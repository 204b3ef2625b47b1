export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 }

/** Spread into a style. The continuous curve makes squircles on iOS. */
export const CORNER = {
	field: { borderRadius: 10, borderCurve: 'continuous' },
	card: { borderRadius: 14, borderCurve: 'continuous' },
	button: { borderRadius: 16, borderCurve: 'continuous' },
	round: { borderRadius: 999 },
}

/** The least width and height of anything that can be tapped. */
export const TARGET = 44

/** Keeps a page's content at a readable width on a tablet. */
export const COLUMN = { width: '100%', maxWidth: 600, alignSelf: 'center', paddingHorizontal: SPACE.lg }
