import { StyleSheet, View } from 'react-native'
import Svg, { G, Rect, Text } from 'react-native-svg'

import { FONT } from '../../../theme/type'

import KeyCode, { INK, PAPER } from './KeyCode'

export const SHEET = { width: 600, height: 760 }
const CODE_SIZE = 540
const MARGIN = (SHEET.width - CODE_SIZE) / 2

/** SVG text does not wrap, so a long name shrinks. The widths are generous guesses, in ems. */
const nameSize = (name) => {
	const ems = [...name].reduce((sum, letter) => sum + (/[ -9a-ln-vx-z]/.test(letter) ? 0.62 : 1.2), 0)
	return Math.min(44, CODE_SIZE / ems)
}

/** The picture to print. It is mounted out of sight at its full size, because iOS pictures a drawing as it is mounted. */
const PrintSheet = ({ ref, name, date, text }) => {
	const line = { x: SHEET.width / 2, fill: INK, textAnchor: 'middle' }
	return (
		<View aria-hidden style={styles.hidden}>
			<Svg ref={ref} {...SHEET} viewBox={`0 0 ${SHEET.width} ${SHEET.height}`}>
				<Rect {...SHEET} fill={PAPER} />
				<Text {...line} y={92} fontFamily={FONT.semiBold} fontSize={nameSize(name)}>
					{name}
				</Text>
				<G transform={`translate(${MARGIN} 115)`}>
					<KeyCode text={text} size={CODE_SIZE} />
				</G>
				<Text {...line} y={690} fontFamily={FONT.regular} fontSize={20}>
					Open Physical Blocker, tap Unlock and scan this code.
				</Text>
				<Text {...line} y={724} fontFamily={FONT.regular} fontSize={20}>
					{`Made on ${date}`}
				</Text>
			</Svg>
		</View>
	)
}

const styles = StyleSheet.create({ hidden: { position: 'absolute', width: 0, height: 0, overflow: 'hidden' } })

export default PrintSheet
