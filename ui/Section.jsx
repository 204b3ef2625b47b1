import Stack from './basics/Stack'
import Text from './basics/Text'

/** A heading over its children, with an optional `note` beneath. */
const Section = ({ title, note, children }) => (
	<Stack gap="sm">
		<Text variant="label" tone="soft" level={2}>
			{title}
		</Text>

		{children}
		{note ? (
			<Text variant="caption" tone="soft">
				{note}
			</Text>
		) : null}
	</Stack>
)

export default Section
