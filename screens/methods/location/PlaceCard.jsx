import { StyleSheet } from 'react-native'

import Card from '../../../ui/basics/Card'
import Stack from '../../../ui/basics/Stack'
import Text from '../../../ui/basics/Text'

import PlaceDrawing from './PlaceDrawing'

/** Five decimals are about a metre. */
const degreesText = (degrees) => degrees?.toFixed(5) ?? 'Not set'

/** The preview of a place, which may have only its radius so far. */
const PlaceCard = ({ place, fix }) => (
	<Card row gap="lg">
		<PlaceDrawing place={place} fix={fix} style={styles.drawing} />
		<Stack style={styles.figures}>
			{Object.entries({ Latitude: place.lat, Longitude: place.lng }).map(([label, degrees]) => (
				<Stack key={label} accessible gap="xs">
					<Text variant="small" tone="soft">
						{label}
					</Text>
					<Text variant="label" tabular numberOfLines={1} adjustsFontSizeToFit>
						{degreesText(degrees)}
					</Text>
				</Stack>
			))}
		</Stack>
	</Card>
)

const styles = StyleSheet.create({ drawing: { flex: 3, height: 176 }, figures: { flex: 2 } })

export default PlaceCard
