import { useDispatch } from 'react-redux'

import { retry } from '../../store/launch'
import Notice from '../../ui/Notice'
import Page from '../../ui/Page'
import Strip from '../../ui/Strip'

/** With no state there is no Unlock screen, so both problems name the way out. */
const LaunchProblem = ({ status, message }) => {
	const dispatch = useDispatch()
	const problem =
		status === 'newer'
			? {
					icon: 'circle-arrow-up',
					tone: 'accent',
					title: 'Your data is from a newer version',
					message: 'Install the latest Physical Blocker to open it. Nothing has been changed.',
					settings: true,
				}
			: {
					title: 'Your blocks could not be opened',
					message,
					action: { title: 'Retry', onPress: () => dispatch(retry()) },
				}
	return (
		<Page kind="alone" centered>
			<Notice {...problem}>
				<Strip
					tone="soft"
					message="If you need your blocked apps before then, turn off this app’s Screen Time access in Settings."
				/>
			</Notice>
		</Page>
	)
}

export default LaunchProblem
