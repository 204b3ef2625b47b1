import Text from './basics/Text'

const UNIT = /( [a-z]+ ?)/

/** A screen's one huge figure, such as "2 h 5 min". Its units are set smaller, and it still reads as one text. */
const BigFigure = ({ children, tone }) => (
	<Text variant="hero" tone={tone} center tabular>
		{children.split(UNIT).map((part, index) =>
			UNIT.test(part) ? (
				<Text key={index} variant="title" level={null} tone="soft">
					{part}
				</Text>
			) : (
				part
			),
		)}
	</Text>
)

export default BigFigure
