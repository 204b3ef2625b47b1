import { StyleSheet, useWindowDimensions } from 'react-native'

import Shake from '../../../ui/basics/Shake'
import Stack from '../../../ui/basics/Stack'
import Text from '../../../ui/basics/Text'
import PulseRings from '../../../ui/PulseRings'

const RINGS = { ofHeight: 0.22, most: 220 }

/** What the reader is doing. It belongs high on the page, since iOS's sheet covers the lower half. */
const TagStatus = ({ title, shakes, children, ...rings }) => {
	const { height } = useWindowDimensions()
	return (
		<Stack center gap="lg">
			<Shake count={shakes}>
				<PulseRings icon="tag" size={Math.min(RINGS.most, height * RINGS.ofHeight)} {...rings} />
			</Shake>
			{title ? (
				<Text variant="heading" center style={styles.title}>
					{title}
				</Text>
			) : null}
			{children}
		</Stack>
	)
}

// Breaks the prompt into two even lines.
const styles = StyleSheet.create({ title: { width: 250 } })

export default TagStatus
