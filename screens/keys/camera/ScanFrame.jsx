import { StyleSheet, View } from 'react-native'
import Animated from 'react-native-reanimated'
import Svg, { Path } from 'react-native-svg'

import { BRAND, PALETTES } from '../../../theme/palettes'
import { useLoopsAllowed } from '../../../ui/useLoopsAllowed'

const HOLE = { share: 0.8, most: 300, radius: 22 }
const TORCH_ROOM = 56
const BRACKET = { share: 0.2, thickness: 4 }

/** The mask, corner brackets and sweeping line over a camera view of this size. */
const ScanFrame = ({ width, height }) => {
	const sweeping = useLoopsAllowed()
	const side = Math.min(HOLE.most, Math.min(width, height) * HOLE.share, Math.max(width, height) - 2 * TORCH_ROOM)
	const [left, top] = [(width - side) / 2, (height - side) / 2]
	const { radius } = HOLE
	const arm = Math.max(0, side * BRACKET.share - radius)

	// Clockwise from the top left: where each corner's arc starts, and the directions into and out of it.
	const corners = [
		[left, top + radius, [0, -1], [1, 0]],
		[left + side - radius, top, [1, 0], [0, 1]],
		[left + side, top + side - radius, [0, 1], [-1, 0]],
		[left + radius, top + side, [-1, 0], [0, -1]],
	].map(([x, y, [inX, inY], [outX, outY]]) => {
		const turn = `${x} ${y}a${radius} ${radius} 0 0 1 ${(inX + outX) * radius} ${(inY + outY) * radius}`
		return { turn, bracket: `M${x - inX * arm} ${y - inY * arm}L${turn}l${outX * arm} ${outY * arm}` }
	})
	const mask = `M0 0H${width}V${height}H0ZM${corners.map(({ turn }) => turn).join('L')}Z`

	const sweep = {
		left: left + radius,
		top: top + radius,
		width: side - 2 * radius,
		animationName: { to: { transform: [{ translateY: side - 2 * radius }] } },
		animationDuration: 2000,
		animationDirection: 'alternate',
		animationIterationCount: 'infinite',
	}

	return (
		<View aria-hidden style={StyleSheet.absoluteFill}>
			<Svg width={width} height={height}>
				<Path d={mask} fill={PALETTES.dark.backdrop} fillRule="evenodd" />
				<Path
					d={corners.map(({ bracket }) => bracket).join('')}
					fill="none"
					stroke={BRAND}
					strokeWidth={BRACKET.thickness}
					strokeLinecap="round"
				/>
			</Svg>
			{sweeping && <Animated.View style={[styles.line, sweep]} />}
		</View>
	)
}

const styles = StyleSheet.create({ line: { position: 'absolute', height: 2, opacity: 0.6, backgroundColor: BRAND } })

export default ScanFrame
