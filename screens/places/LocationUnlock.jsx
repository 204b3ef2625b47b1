import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { waitsForTrip } from '../../rules/blocks/state'
import { distanceBetween } from '../../rules/enforcer/place'
import { selectTrouble } from '../../store/selectors'
import { sync } from '../../store/transact'
import Card from '../../ui/basics/Card'
import Stack from '../../ui/basics/Stack'
import Text from '../../ui/basics/Text'
import BigFigure from '../../ui/BigFigure'
import ErrorStrip from '../../ui/ErrorStrip'
import Page from '../../ui/Page'
import Strip from '../../ui/Strip'

import AccessNotice from './AccessNotice'
import { distanceText } from './distanceText'
import { latestOnly } from './latestOnly'
import PlaceDrawing from './PlaceDrawing'
import SignalStrip from './SignalStrip'
import { useFixes } from './useFixes'
import { useLocationAccess } from './useLocationAccess'

const TRIP =
	'This block started at your place, so being here does not end it. Go well outside the circle and come back.'

/** Only feeds fixes to the enforcer, which decides whether they are a return. */
const LocationUnlock = ({ block, footer }) => {
	const dispatch = useDispatch()
	const failure = useSelector((state) => selectTrouble(state, 'sync')?.message)
	const [feed] = useState(() => latestOnly((good) => dispatch(sync(good))))
	const { gap, error: accessError } = useLocationAccess()
	const canLocate = !gap || gap.canLocate === true
	const { signal, fix, error } = useFixes(canLocate, feed)
	const place = block.place

	return (
		<Page title="Return to unlock." subtitle={block.name} footer={footer}>
			<ErrorStrip error={accessError ?? error ?? (failure && { message: failure })} />
			{waitsForTrip(block) && <Strip icon="person-walking" message={TRIP} />}
			{canLocate && (
				<Card>
					<Stack accessible gap="xs">
						<BigFigure tone={signal === 'good' ? 'main' : 'soft'}>
							{fix ? distanceText(distanceBetween(fix, place)) : '–'}
						</BigFigure>
						<Text variant="caption" tone="soft" center>
							{`from the centre of your ${distanceText(place.radius)} circle`}
						</Text>
					</Stack>
					<SignalStrip signal={signal} fix={fix} />
					<PlaceDrawing place={place} fix={fix} style={styles.drawing} />
				</Card>
			)}
			{gap && <AccessNotice gap={gap} />}
		</Page>
	)
}

const styles = StyleSheet.create({ drawing: { height: 220 } })

export default LocationUnlock
