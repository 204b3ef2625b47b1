import { useDispatch, useSelector } from 'react-redux'

import { useAction } from '../../hooks/useAction'
import { launch } from '../../store/launch'
import { dismissAlert } from '../../store/prefs'
import { failureDismissed } from '../../store/slices'
import Banner from '../../ui/Banner'
import ErrorStrip from '../../ui/ErrorStrip'

const ALERTS = {
	accessLost: {
		tone: 'danger',
		title: 'Screen Time access lost',
		message: 'Any block that was on has ended. With access back on, choose each block’s apps again.',
	},
	recovered: {
		title: 'Your blocks were recovered',
		message: 'Some saved data was damaged. Your blocks and keys work as before, but history may have gaps.',
	},
	reset: {
		tone: 'danger',
		title: 'Your blocks could not be read',
		message: 'Their saved data was gone or damaged, so your apps have been freed. Set the blocks up again.',
	},
}

/** What `launch` tries again, by a problem's code or a task's name. Any other failure is over, and can be dismissed. */
const RETRIED = {
	shields: 'Some apps may not be blocked',
	wakeUps: 'Schedules may run late',
	regions: 'A place is not being watched',
	memory: 'Blocks may not start or end on time',
	sync: 'Your blocks could not be updated',
	storage: 'Your history could not be saved',
	keychain: 'Old codes could not be cleared',
	tempFiles: 'Temporary files could not be removed',
}

/** Everything that went wrong with no screen there to say so. */
const TroubleBanners = () => {
	const dispatch = useDispatch()
	const alerts = useSelector((state) => state.live.alerts)
	const problems = useSelector((state) => state.phone.problems)
	const failures = useSelector((state) => state.failures)
	const { run, busy, error } = useAction()

	const retry = { title: 'Retry', loading: busy, onPress: () => run(launch()) }
	const troubles = [...problems.map(({ code, message }) => [code, message]), ...Object.entries(failures)]

	return (
		<>
			<ErrorStrip error={error} />
			{alerts.map((alert) => (
				<Banner key={alert} {...ALERTS[alert]} onDismiss={() => run(dismissAlert(alert))} />
			))}
			{troubles.map(([name, message]) =>
				name in RETRIED ? (
					<Banner key={name + message} title={RETRIED[name]} message={message} action={retry} />
				) : (
					<Banner key={name} title={message} onDismiss={() => dispatch(failureDismissed(name))} />
				),
			)}
		</>
	)
}

export default TroubleBanners
