import { StyleSheet } from 'react-native'

import { useAction } from '../../hooks/useAction'
import { requestAccess } from '../../store/access'
import { useAnnouncement } from '../../ui/announce'
import Button from '../../ui/basics/Button'
import Card from '../../ui/basics/Card'
import Stack from '../../ui/basics/Stack'
import ErrorStrip from '../../ui/ErrorStrip'
import Message from '../../ui/Message'
import { OPEN_SETTINGS } from '../../ui/settingsAction'

const TITLE = 'Blocking needs Screen Time access'

const AccessPrompt = () => {
	const { run, busy, error } = useAction()
	useAnnouncement(TITLE)
	return (
		<Card tone="warning" gap="lg">
			<Message
				icon="hourglass-half"
				tone="warning"
				title={TITLE}
				message="Nothing can be blocked until you allow it."
			/>
			<ErrorStrip error={error} />
			<Stack row wrap gap="sm">
				<Button compact style={styles.button} {...OPEN_SETTINGS} />
				<Button
					compact
					title="Try again"
					variant="outline"
					loading={busy}
					onPress={() => run(requestAccess())}
					style={styles.button}
				/>
			</Stack>
		</Card>
	)
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } })

export default AccessPrompt
