import { useEffect, useReducer } from 'react'
import { useSelector } from 'react-redux'

import { now, setTimer } from '../../device/clock'
import { useInView } from '../../hooks/useInView'
import { MINUTE } from '../../rules/time/units'
import { selectNow } from '../../store/selectors'
import Text from '../../ui/basics/Text'

/** The time left until an instant. It is a leaf, so that only it renders each second. */
const Countdown = ({ until }) => {
	const inView = useInView()
	// The store catches up when the clock is changed.
	const caughtUpAt = useSelector(selectNow)
	const [ticks, tick] = useReducer((count) => count + 1, 0)
	useEffect(() => (inView ? setTimer(1, tick) : undefined), [inView, ticks, caughtUpAt])

	const seconds = Math.max(0, until - now())
	return (
		<Text variant="figure" tone="warning" tabular>
			{`${Math.floor(seconds / MINUTE)}:${String(seconds % MINUTE).padStart(2, '0')} left`}
		</Text>
	)
}

export default Countdown
