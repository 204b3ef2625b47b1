import { StyleSheet } from 'react-native'

import Stack from './basics/Stack'
import Text from './basics/Text'

/** A heading over its children, with an optional `aside` at its right and a `note` beneath. */
const Section = ({ title, aside, note, children, ...rest }) => (
	<Stack gap="sm" {...rest}>
		<Stack row style={styles.heading}>
			<Text variant="label" tone="soft" level={2}>
				{title}
			</Text>
			{aside}
		</Stack>
		{children}
		{note ? (
			<Text variant="caption" tone="soft">
				{note}
			</Text>
		) : null}
	</Stack>
)

const styles = StyleSheet.create({ heading: { justifyContent: 'space-between' } })

export default Section
