import { useDispatch, useSelector } from 'react-redux'

import { retry } from '../../store/launch'
import { selectLacksAccess, selectTroubles } from '../../store/selectors'
import { OPEN_SETTINGS } from '../../ui/settingsAction'
import Strip from '../../ui/Strip'

/** The troubles that keep iOS from starting and ending blocks while the app is closed. */
const UNTIMELY = ['wakeUps', 'monitor', 'memory']

/** What keeps every schedule from blocking, if anything does. */
const Obstacles = () => {
	const dispatch = useDispatch()
	const lacksAccess = useSelector(selectLacksAccess)
	const trouble = useSelector((state) => selectTroubles(state).find(({ code }) => UNTIMELY.includes(code)))

	if (lacksAccess) {
		return (
			<Strip tone="warning" message="Screen Time access is off, so no schedule can block." action={OPEN_SETTINGS} />
		)
	}
	if (!trouble) return null
	return (
		<Strip
			tone="danger"
			message={`Schedules may not start or end while the app is closed. ${trouble.message}`}
			action={{ title: 'Retry', onPress: () => dispatch(retry()) }}
		/>
	)
}

export default Obstacles
