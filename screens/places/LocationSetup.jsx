import { refusalOf } from '../../rules/blocks/guard'
import { distanceBetween } from '../../rules/enforcer/place'
import Stack from '../../ui/basics/Stack'
import ErrorStrip from '../../ui/ErrorStrip'
import Page from '../../ui/Page'
import Strip from '../../ui/Strip'
import SaveFooter from '../keys/SaveFooter'

import AccessNotice from './AccessNotice'
import { distanceText } from './distanceText'
import PlaceCard from './PlaceCard'
import RadiusField from './RadiusField'
import SignalStrip from './SignalStrip'
import { usePlaceChoice } from './usePlaceChoice'

const movingText = (saved, fix) => {
	const shift = fix ? `, ${distanceText(distanceBetween(fix, saved.place))} from the old one` : ''
	return `The centre will become where you are now${shift}.`
}

const LocationSetup = ({ saved, replace, onSave, busy, error }) => {
	const choice = usePlaceChoice(saved, replace)
	const { gap, frozen, locating, keeps, fix, place } = choice
	const showsPlace = keeps || !gap

	// While it is blocking, the page itself gives that refusal.
	const failure = (frozen && error?.blockId ? null : error) ?? choice.error
	const locate = {
		title: 'Use current location',
		variant: keeps || locating || gap ? 'tinted' : 'main',
		onPress: choice.locate,
	}

	return (
		<Page
			title={saved ? 'Your place' : 'Set your place'}
			subtitle="Blocking starts when you leave this circle, and lasts until you are back."
			footer={
				<SaveFooter
					ready={choice.canSave}
					step={!frozen && locate}
					busy={busy}
					error={failure}
					onSave={() => onSave(choice.evidence)}
				/>
			}
		>
			<Strip tone="soft" icon="route" message="Do not block the maps or ticket apps that you need to get back." />
			{gap && <AccessNotice gap={gap} />}
			{showsPlace && <PlaceCard place={place} fix={fix} />}
			{/* Strips come and go below the slider, so that it never moves under a finger. */}
			<Stack>
				{showsPlace && !frozen && <RadiusField radius={place.radius} onChange={choice.setRadius} />}
				{frozen && <ErrorStrip tone="accent" icon="lock" error={refusalOf(saved, 'change its place')} />}
				{keeps && !frozen && <Strip tone="soft" message="The centre stays where it is unless you move it." />}
				{saved && locating && (
					<Strip message={movingText(saved, fix)} action={{ title: 'Keep the old place', onPress: choice.revert }} />
				)}
				{locating && !gap && <SignalStrip signal={choice.signal} fix={fix} />}
			</Stack>
		</Page>
	)
}

export default LocationSetup
