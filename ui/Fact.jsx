import LineIcon from './basics/LineIcon'
import Stack from './basics/Stack'
import Text from './basics/Text'

/** One short line behind an icon. A `tone` colours both. */
const Fact = ({ icon, text, tone }) => (
	<Stack row gap="sm">
		<LineIcon name={icon} tone={tone ?? 'soft'} />
		<Text variant="caption" tone={tone}>
			{text}
		</Text>
	</Stack>
)

export default Fact
