import { StyleSheet } from 'react-native'

import { useLargeText } from '../../hooks/useLargeText'
import Card from '../../ui/basics/Card'
import Stack from '../../ui/basics/Stack'
import Text from '../../ui/basics/Text'

import PlaceDrawing from './PlaceDrawing'

/**
 * The preview of a place.
 *
 * @param {?object} props.centre Null until one is chosen.
 * @param {?object} props.position The user's, to draw.
 */
const PlaceCard = ({ centre, radius, position, title, detail }) => {
	const row = !useLargeText()
	return (
		<Card row={row} gap="lg">
			<PlaceDrawing
				place={{ ...centre, radius }}
				fix={centre && position}
				style={[styles.drawing, row && styles.drawingInRow]}
			/>
			<Stack accessible gap="xs" testID="place-preview" style={row && styles.words}>
				<Text variant="label">{title}</Text>
				{detail ? <Text variant="caption">{detail}</Text> : null}
				{/* Five decimals are about a metre. */}
				{centre && (
					<Text variant="small" tone="soft" tabular>
						{`${centre.lat.toFixed(5)}, ${centre.lng.toFixed(5)}`}
					</Text>
				)}
			</Stack>
		</Card>
	)
}

const styles = StyleSheet.create({
	drawing: { height: 132 },
	drawingInRow: { flex: 4 },
	words: { flex: 5 },
})

export default PlaceCard
