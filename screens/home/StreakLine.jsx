import LineIcon from '../../ui/basics/LineIcon'
import Stack from '../../ui/basics/Stack'
import Text from '../../ui/basics/Text'

const textOf = ({ failed, current, best }) => {
	if (failed) return 'Your streak could not be read. See Stats.'
	if (current > 0) return `${current.toLocaleString('en-US')}-day streak`
	return best > 0 ? 'No streak at the moment' : 'No streak yet'
}

/** Until the streak has been read it is a blank line, since a 0 would read as a lost one. */
const StreakLine = ({ streak, isOnFill }) => {
	const isRunning = streak?.current > 0
	return (
		<Stack row gap="sm">
			{isRunning && <LineIcon name="fire" tone={isOnFill ? 'onFill' : 'warning'} />}
			<Text variant={isRunning ? 'detail' : 'caption'} tone={isOnFill ? 'onFill' : isRunning ? 'main' : 'soft'} center>
				{streak ? textOf(streak) : '\u00a0'}
			</Text>
		</Stack>
	)
}

export default StreakLine
