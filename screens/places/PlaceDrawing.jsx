import { StyleSheet, View } from 'react-native'
import Svg, { Circle, Line, Path } from 'react-native-svg'

import { CORNER, SPACE } from '../../theme/metrics'
import { useTheme } from '../../theme/useTheme'
import Text from '../../ui/basics/Text'

import { distanceText } from './distanceText'
import { placeLayout, REACH } from './placeLayout'

// The grid runs past the view box, to fill a frame that is wider than it is high.
const WIDE = 4 * REACH

const gridPath = ({ cx, cy }, size) => {
	const count = Math.ceil(WIDE / size)
	const offsets = Array.from({ length: 2 * count + 1 }, (_, index) => (index - count) * size)
	return offsets.map((offset) => `M${cx + offset} ${-WIDE}V${WIDE}M${-WIDE} ${cy + offset}H${WIDE}`).join('')
}

/** The place's circle to scale, with the user as a dot inside the ring of their accuracy. */
const PlaceDrawing = ({ place, fix, style }) => {
	const { colors } = useTheme()
	const { circle, user, square } = placeLayout(place, fix)
	const { accent, main, soft } = colors.text
	return (
		<View
			accessible
			role="img"
			aria-label={`A circle of ${distanceText(place.radius)} round the place${fix ? ', and your position' : ''}`}
			style={[styles.frame, { backgroundColor: colors.page }, style]}
		>
			<Svg width="100%" height="100%" viewBox={`${-REACH} ${-REACH} ${2 * REACH} ${2 * REACH}`} style={styles.drawing}>
				<Path d={gridPath(circle, square.size)} stroke={colors.well} strokeWidth={1} />
				<Circle {...circle} fill={colors.fill.accent} fillOpacity={0.2} stroke={accent} strokeWidth={2} />
				<Circle {...circle} r={3} fill={accent} />
				{user && (
					<>
						<Line x1={circle.cx} y1={circle.cy} x2={user.cx} y2={user.cy} stroke={soft} strokeDasharray="3 4" />
						<Circle {...user} fill={soft} fillOpacity={0.2} stroke={soft} strokeWidth={0.75} />
						<Circle {...user} r={5} fill={main} stroke={colors.page} strokeWidth={1.5} />
					</>
				)}
			</Svg>
			<Text variant="small" tone="soft" maxFontSizeMultiplier={1.3} style={styles.scale}>
				{`Grid ${distanceText(square.metres)}`}
			</Text>
		</View>
	)
}

const styles = StyleSheet.create({
	frame: { ...CORNER.field, overflow: 'hidden', justifyContent: 'flex-end' },
	drawing: { position: 'absolute' },
	scale: { marginHorizontal: SPACE.sm, marginBottom: SPACE.xs },
})

export default PlaceDrawing
