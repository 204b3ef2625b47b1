import { useWindowDimensions } from 'react-native'
import Svg, { Circle, G, Path, Rect } from 'react-native-svg'

import { useTheme } from '../../theme/useTheme'

const WIDTH = 320
const HEIGHT = 190
const SHARE_OF_SCREEN = 0.225
const TILES = [31, 137].flatMap((y) => [126, 150, 174].map((x) => [x, y]))
const CODE_CORNERS = [
	[-17, -17],
	[4, -17],
	[-17, 4],
]

/** A locked phone, and round it the three things that open it: a tag, a printed code and a place. */
const WelcomePicture = () => {
	const { colors, tint } = useTheme()
	const height = Math.min(260, useWindowDimensions().height * SHARE_OF_SCREEN)
	const { accent, warning } = colors.fill
	const white = colors.onFill
	const ink = '#0E0E1C'
	return (
		<Svg aria-hidden width="100%" height={height} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
			<Circle cx={160} cy={95} r={94} fill={tint('accent', 'circle')} />
			<Path
				d="M80 84Q90 98 108 98M238 62Q230 80 212 82M244 134Q230 116 212 114"
				fill="none"
				stroke={colors.text.accent}
				strokeWidth={2.5}
				strokeLinecap="round"
				strokeDasharray="0.1 7"
			/>

			<Rect x={114} y={6} width={92} height={178} rx={20} fill={colors.page} stroke={colors.border} strokeWidth={3} />
			<Rect x={148} y={13} width={24} height={7} rx={3.5} fill={colors.border} />
			{TILES.map(([x, y]) => (
				<Rect key={`${x} ${y}`} x={x} y={y} width={20} height={20} rx={6} fill={colors.well} />
			))}
			<Rect x={146} y={174} width={28} height={3} rx={1.5} fill={colors.border} />
			<Rect x={126} y={60} width={68} height={68} rx={22} fill={accent} />
			<Path d="M151.5 91V85a8.5 8.5 0 0 1 17 0V91" fill="none" stroke={white} strokeWidth={4.5} />
			<Rect x={145} y={89} width={30} height={23} rx={6.5} fill={white} />
			<Path d="M160 98V103" stroke={accent} strokeWidth={4.5} strokeLinecap="round" />

			<G transform="translate(54 62) rotate(-14)">
				<Circle r={31} fill="#7BFFB1" />
				<Circle r={25} fill="none" stroke={ink} strokeOpacity={0.14} strokeWidth={1.5} />
				<Path
					d="M-10-5Q-7 0-10 5M-2-9Q3.5 0-2 9M6-13Q14 0 6 13"
					fill="none"
					stroke={ink}
					strokeWidth={3.5}
					strokeLinecap="round"
				/>
			</G>

			<G transform="translate(268 42) rotate(10)">
				<Rect x={-27} y={-27} width={54} height={54} rx={10} fill={white} stroke={colors.border} strokeWidth={1.5} />
				{CODE_CORNERS.map(([x, y]) => (
					<G key={`${x} ${y}`}>
						<Rect x={x} y={y} width={13} height={13} rx={3} fill="none" stroke={ink} strokeWidth={2.5} />
						<Rect x={x + 4} y={y + 4} width={5} height={5} rx={1} fill={ink} />
					</G>
				))}
				<Path d="M3 3h5v5h-5zM13 3h5v5h-5zM8 8h5v5h-5zM3 13h5v5h-5zM13 13h5v5h-5z" fill={ink} />
			</G>

			<G transform="translate(268 140) rotate(6)">
				<Path d="M0 34C-6 27-22 13-22-2a22 22 0 0 1 44 0C22 13 6 27 0 34Z" fill={warning} />
				<Circle cy={-2} r={8.5} fill={white} />
			</G>

			<G transform="translate(60 146) rotate(-10)" opacity={0.9}>
				<Circle r={5} fill={accent} />
				<Circle cx={-24} cy={-20} r={3} fill={warning} />
			</G>
		</Svg>
	)
}

export default WelcomePicture
