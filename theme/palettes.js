const WHITE = '#FFFFFF'

/** The colour of the app icon and the launch screen, which no theme changes. */
export const BRAND = '#6759EF'

const FILLS = { accent: BRAND, danger: '#DB253E', warning: '#FF9F43' }

/** Opacity of a tone's fill when it lies behind that tone's text. */
export const TINTS = { option: 0.06, strip: 0.1, circle: 0.125, badge: 0.15 }

/** Each tone has a `text` and a `fill` colour, because no one colour reads both on a card and under white. */
export const PALETTES = {
	light: {
		page: WHITE,
		card: '#F0F1F7',
		well: '#E1E3EE',
		border: '#D5D8E3',
		backdrop: '#00000099',
		onFill: WHITE,
		text: {
			main: '#1A1A1A',
			soft: '#575F6B',
			accent: '#5142D6',
			danger: '#B3162F',
			success: '#116932',
			warning: '#8F4700',
		},
		fill: { ...FILLS, soft: '#7C8496', success: '#15803D' },
	},
	dark: {
		page: '#0E0E1C',
		card: '#1E2039',
		well: '#2B2E4E',
		border: '#3A3D5E',
		backdrop: '#000000B3',
		onFill: WHITE,
		text: {
			main: '#F7F7F7',
			soft: '#A4AABB',
			accent: '#A29AF7',
			danger: '#FF7A8A',
			success: '#7BFFB1',
			warning: '#FFB066',
		},
		fill: { ...FILLS, soft: '#757C96', success: '#7BFFB1' },
	},
}
