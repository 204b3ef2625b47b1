import { StyleSheet } from 'react-native'

import Card from '../../ui/basics/Card'
import Stack from '../../ui/basics/Stack'
import Text from '../../ui/basics/Text'

import { accuracyText } from './distanceText'
import PlaceDrawing from './PlaceDrawing'

/** Five decimals are about a metre. */
const degreesText = (degrees) => degrees?.toFixed(5) ?? 'Not set'

const Figure = ({ label, value }) => (
	<Stack accessible gap="xs">
		<Text variant="small" tone="soft">
			{label}
		</Text>
		<Text variant="label" tabular>
			{value}
		</Text>
	</Stack>
)

/** The preview of a place, which may have only its radius so far. */
const PlaceCard = ({ place, fix }) => (
	<Card row wrap gap="lg">
		<PlaceDrawing place={place} fix={fix} style={styles.drawing} />
		<Stack style={styles.figures}>
			<Figure label="Latitude" value={degreesText(place.lat)} />
			<Figure label="Longitude" value={degreesText(place.lng)} />
			{fix && <Figure label="Accuracy" value={accuracyText(fix)} />}
		</Stack>
	</Card>
)

// The figures drop below the drawing when large text needs the width.
const styles = StyleSheet.create({
	drawing: { flexGrow: 4, flexBasis: 130, height: 176 },
	figures: { flexGrow: 1, minWidth: 96 },
})

export default PlaceCard
