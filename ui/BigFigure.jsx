import { MAX_SCALE } from '../theme/type'

import Text from './basics/Text'

const UNIT = /( [a-z]+ ?)/

/** A screen's one huge figure, such as "2 h 5 min". Its units are set smaller, and it still reads as one text. */
const BigFigure = ({ children, tone }) => (
	<Text variant="hero" tone={tone} center>
		{children.split(UNIT).map((part, index) =>
			UNIT.test(part) ? (
				<Text key={index} variant="title" level={null} tone="soft" maxFontSizeMultiplier={MAX_SCALE.hero}>
					{part}
				</Text>
			) : (
				part
			),
		)}
	</Text>
)

export default BigFigure
