import { useEffect, useState } from 'react'

import { PERMISSIONS } from '../../phone/permissions'
import { phone } from '../../phone/phone'
import { state } from '../../phone/state'

import Card from './Card'
import Choice from './Choice'
import Toggle from './Toggle'

const CUE_MS = 6000
const LABELS = {
	screenTime: 'Screen Time',
	camera: 'Camera',
	location: 'GPS',
	notifications: 'Notifications',
	photos: 'Photos',
}
const WORDS = {
	granted: 'Allow',
	denied: 'Don’t allow',
	always: 'Always',
	whenInUse: 'While using',
	approximate: 'Approximate',
	servicesOff: 'Services off',
}

const SettingsCard = () => {
	const { answers, settings } = state.disk
	const { settingsOpened } = state.live.counts
	const [noticed, setNoticed] = useState(0)
	useEffect(() => {
		const timer = setTimeout(setNoticed, CUE_MS, settingsOpened)
		return () => clearTimeout(timer)
	}, [settingsOpened])

	return (
		<Card icon="gear" title="iOS permissions" cue={settingsOpened > noticed && 'Change them here'}>
			{Object.entries(LABELS).map(([name, label]) => (
				<Choice
					key={name}
					label={label}
					value={answers[name]}
					options={Object.fromEntries(PERMISSIONS[name].map((value) => [value, WORDS[value]]))}
					onChange={(value) => phone.setPermission(name, value)}
				/>
			))}
			<Choice
				label="Appearance"
				value={settings.scheme ?? ''}
				options={{ '': 'As this computer', light: 'Day', dark: 'Night' }}
				onChange={(scheme) => phone.setSystemScheme(scheme || null)}
			/>
			<Toggle label="24-hour time" value={settings.uses24Hour} onChange={phone.set24Hour} />
		</Card>
	)
}

export default SettingsCard
