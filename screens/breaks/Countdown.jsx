import { now } from '../../device/clock'
import { useTick } from '../../hooks/useTick'
import { MINUTE } from '../../rules/time/units'
import Text from '../../ui/basics/Text'

/** The time left until an instant. It is a leaf, so that only it renders each second. */
const Countdown = ({ until }) => {
	useTick(1)
	const seconds = Math.max(0, until - now())
	return (
		<Text variant="figure" tone="warning" tabular>
			{`${Math.floor(seconds / MINUTE)}:${String(seconds % MINUTE).padStart(2, '0')} left`}
		</Text>
	)
}

export default Countdown
