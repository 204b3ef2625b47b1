import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'

import { appsText } from '../../helpers/countText'
import { isBlocking, secondsBlocked } from '../../rules/blocks/state'
import { selectBlocks, selectHasAccess, selectNow, selectZone } from '../../store/selectors'
import { SPACE } from '../../theme/metrics'
import Badge from '../../ui/basics/Badge'
import Stack from '../../ui/basics/Stack'
import Text from '../../ui/basics/Text'
import BigFigure from '../../ui/BigFigure'
import { keyLineOf } from '../keys/keyText'

import { useTimeBlocked } from './useTimeBlocked'

/** The block with the most time so far: of those that are on, or else of today's. Times overlap, so none are added. */
const selectLongest = (state) => {
	const on = selectBlocks(state).filter(isBlocking)
	const secondsOf = (block) => secondsBlocked(block, selectNow(state), selectZone(state))
	const candidates = on.length > 0 ? on : selectBlocks(state).filter((block) => secondsOf(block) > 0)
	return candidates.sort((a, b) => secondsOf(b) - secondsOf(a))[0]
}

const Time = ({ block }) => <BigFigure>{useTimeBlocked(block)}</BigFigure>

const wordsFor = (longest, onCount, granted) => {
	if (onCount === 0) {
		return {
			badge: { label: 'Your apps are free', icon: 'lock-open' },
			caption: longest ? `blocked today by ${longest.name}` : 'blocked today',
		}
	}
	if (!granted) {
		return { badge: { label: 'Checking Screen Time' }, caption: `since ${longest.name} started` }
	}
	const label = onCount === 1 ? `${appsText(longest.appCounts)} blocked` : `${onCount} blocks are on`
	return {
		badge: { label, icon: 'lock', tone: 'accent' },
		caption: `since ${longest.name} started`,
		keyLine: keyLineOf(longest),
	}
}

/** What is blocked, for how long, and which key ends it. */
const Headline = ({ blocks }) => {
	const longest = useSelector(selectLongest)
	const granted = useSelector(selectHasAccess)
	const { badge, caption, keyLine } = wordsFor(longest, blocks.filter(isBlocking).length, granted)
	return (
		<Stack accessible center gap="xs" testID="headline" style={styles.headline}>
			<Badge {...badge} />
			{longest ? <Time block={longest} /> : <BigFigure>0 min</BigFigure>}
			<Text tone="soft" center>
				{caption}
			</Text>
			{keyLine && (
				<Text variant="label" center>
					{keyLine}
				</Text>
			)}
		</Stack>
	)
}

const styles = StyleSheet.create({ headline: { minHeight: 160, paddingVertical: SPACE.xs } })

export default Headline
