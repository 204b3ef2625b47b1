import { useSelector } from 'react-redux'

import { version } from '../../package.json'
import { Route } from '../../routes'
import { Entitlements } from '../../rules/entitlements'
import { setPref } from '../../store/prefs'
import { selectPrefs } from '../../store/selectors'
import Field from '../../ui/basics/Field'
import Stack from '../../ui/basics/Stack'
import Text from '../../ui/basics/Text'
import ErrorStrip from '../../ui/ErrorStrip'
import Page from '../../ui/Page'
import Row from '../../ui/Row'
import RowGroup from '../../ui/RowGroup'
import Section from '../../ui/Section'
import Segments from '../../ui/Segments'
import SwitchRow from '../../ui/SwitchRow'
import { useChange } from '../refusals/useChange'

import DeleteAllRow from './DeleteAllRow'

const THEME_CHOICES = [
	{ value: 'LIGHT', title: 'Light', icon: 'sun' },
	{ value: 'DARK', title: 'Dark', icon: 'moon' },
	{ value: 'SYSTEM', title: 'System', icon: 'circle-half-stroke' },
]

const TAMPER_SWITCHES = [
	{
		pref: 'denyAppRemoval',
		title: 'Prevent deleting apps',
		hint: 'Stops this app from being removed during a block. iOS applies it to every app on the device.',
	},
	{
		pref: 'automaticClock',
		title: 'Keep the clock automatic',
		hint: 'Stops the time from being moved during a block, to skip a schedule or refill emergency unblocks.',
	},
]

const Settings = ({ navigation }) => {
	const prefs = useSelector(selectPrefs)
	const change = useChange()
	const { run, error, offer } = change

	return (
		<Page kind="tab" title="Settings" footer={error && <ErrorStrip error={error} action={offer} />}>
			<Section title="Theme">
				<Segments
					label="Theme"
					options={THEME_CHOICES}
					value={prefs.theme}
					onChange={(theme) => run(setPref('theme', theme))}
				/>
			</Section>

			<Section title="Tamper protection">
				<Stack gap="lg">
					{TAMPER_SWITCHES.map(({ pref, title, hint }) => (
						<Field key={pref} hint={hint}>
							<RowGroup>
								<SwitchRow title={title} value={prefs[pref]} onChange={(on) => run(setPref(pref, on))} />
							</RowGroup>
						</Field>
					))}
				</Stack>
			</Section>

			<Section title="Keys and data">
				<RowGroup>
					<Row icon="key" title="Re-register key" onPress={() => navigation.navigate(Route.REPLACE_KEY)} />
					<Row icon="file-export" title="Export CSV" onPress={() => navigation.navigate(Route.EXPORT)} />
					<Row icon="file-import" title="Import CSV" onPress={() => navigation.navigate(Route.IMPORT)} />
					<DeleteAllRow change={change} />
				</RowGroup>
			</Section>

			<Stack gap="xs">
				<Text variant="detail" tone="soft" center>{`Physical Blocker ${version}`}</Text>
				{Entitlements.isUnlocked() && (
					<Text variant="caption" tone="soft" center>
						Everything is included, with no subscription.
					</Text>
				)}
			</Stack>
		</Page>
	)
}

export default Settings
