import Button from '../../ui/basics/Button'
import Stack from '../../ui/basics/Stack'
import Text from '../../ui/basics/Text'
import ErrorStrip from '../../ui/ErrorStrip'
import Notice from '../../ui/Notice'
import Page from '../../ui/Page'
import Row from '../../ui/Row'
import RowGroup from '../../ui/RowGroup'

import { useWelcome } from './useWelcome'
import WelcomePicture from './WelcomePicture'

const POINTS = [
	{
		icon: 'shield-halved',
		title: 'No quick way round',
		caption: 'While blocking, no app can be deleted and the clock stays automatic. Both are switches in Settings.',
	},
	{
		icon: 'life-ring',
		tone: 'success',
		title: 'Never locked out',
		caption: 'You get three emergency unblocks every two weeks.',
	},
	{
		icon: 'eye',
		tone: 'warning',
		title: 'What no app can stop',
		caption:
			'Scanning a copy of your code, or turning off Screen Time access (unless a friend keeps your Screen Time passcode).',
	},
]

const Welcome = () => {
	const { declined, busy, error, ask, goOnWithout } = useWelcome()

	const footer = (
		<>
			<ErrorStrip error={error} />
			<Text variant="caption" tone="soft" center>
				{declined ? 'You can look around without it.' : 'iOS will ask for Screen Time access.'}
			</Text>
			{declined ? (
				<Button title="Continue" variant="tinted" onPress={goOnWithout} />
			) : (
				<Button title="Continue" loading={busy} onPress={ask} />
			)}
		</>
	)

	return (
		<Page kind="alone" centered footer={footer}>
			{declined ? (
				<Notice
					icon="hourglass-half"
					title="Blocking needs Screen Time access"
					message="It is how iOS lets one app block others. Nothing you choose or do leaves this device."
					settings
					action={{ title: 'Try again', loading: busy, onPress: ask }}
				/>
			) : (
				<>
					<WelcomePicture />
					<Stack gap="sm">
						<Text variant="title" center>
							Lock apps with a real key
						</Text>
						<Text tone="soft" center>
							Blocked apps stay shut until you tap your tag, scan your printed code or return to your place.
						</Text>
					</Stack>
					<RowGroup>
						{POINTS.map((point) => (
							<Row key={point.title} {...point} />
						))}
					</RowGroup>
				</>
			)}
		</Page>
	)
}

export default Welcome
