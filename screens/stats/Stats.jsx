import { useMemo } from 'react'
import { StyleSheet } from 'react-native'
import { FlashList } from '@shopify/flash-list'
import { useSelector } from 'react-redux'

import { Route } from '../../routes'
import { NO_GAPS, withGap } from '../../rules/history/weeks'
import { dayOf } from '../../rules/time/units'
import { offsetAt } from '../../rules/time/zone'
import { selectUses24Hour, selectZone } from '../../store/selectors'
import { SPACE } from '../../theme/metrics'
import IconButton from '../../ui/basics/IconButton'
import Stack from '../../ui/basics/Stack'
import Text from '../../ui/basics/Text'
import EmptyState from '../../ui/EmptyState'
import Page from '../../ui/Page'
import Skeleton from '../../ui/Skeleton'
import Strip from '../../ui/Strip'

import Figures from './Figures'
import { historyItems } from './historyItems'
import SessionRow from './SessionRow'
import { dayHeading, gapText } from './sessionText'
import { useStats } from './useStats'

// By default the list would hold on to its first row, and push the figures out of view when a newer one arrives.
const STAY_PUT = { disabled: true }

const keyOf = (item) => item.key
const typeOf = (item) => item.type

const Stats = ({ navigation }) => {
	const { at, stats, weeks, hasOlder, error, loadOlder, retry } = useStats()
	const zone = useSelector(selectZone)
	const uses24Hour = useSelector(selectUses24Hour)
	const items = useMemo(() => historyItems(weeks ?? []), [weeks])

	const renderItem = ({ item: { type, day, session, first, last } }) =>
		type === 'day' ? (
			<Text variant="label" tone="soft" level={2} style={styles.day}>
				{dayHeading(day, dayOf(at, offsetAt(zone, at)))}
			</Text>
		) : (
			<SessionRow session={session} first={first} last={last} at={at} uses24Hour={uses24Hour} />
		)

	// Damage to an old week comes to light only when the list reaches it.
	const gaps = (weeks ?? []).reduce(withGap, stats ?? NO_GAPS)

	const header = (
		<Stack gap="lg">
			<Figures stats={stats} />
			{gaps.incompleteWeeks.length > 0 && <Strip tone="warning" message={gapText(gaps)} />}
		</Stack>
	)

	const end = (
		<Stack style={styles.end}>
			{!error && (weeks === null || hasOlder) && <Skeleton label="Loading history" rows={hasOlder ? 1 : 3} />}
			{weeks !== null && items.length === 0 && (
				<EmptyState icon="chart-simple" title="No sessions yet" message="Each time a block runs, it shows up here." />
			)}
		</Stack>
	)

	const failure = error && (
		<Strip
			tone="danger"
			message={`Your history could not be read. ${error.message}`}
			action={{ title: 'Retry', onPress: retry }}
		/>
	)

	const exportLink = (
		<IconButton icon="arrow-up-from-bracket" label="Export history" onPress={() => navigation.navigate(Route.EXPORT)} />
	)

	return (
		<Page kind="tab" title="Stats" action={exportLink} scroll={false} footer={failure}>
			<FlashList
				testID="history"
				tabIndex={0}
				data={items}
				renderItem={renderItem}
				keyExtractor={keyOf}
				getItemType={typeOf}
				onEndReached={loadOlder}
				onEndReachedThreshold={1}
				maintainVisibleContentPosition={STAY_PUT}
				showsVerticalScrollIndicator={false}
				ListHeaderComponent={header}
				ListFooterComponent={end}
			/>
		</Page>
	)
}

const styles = StyleSheet.create({
	day: { paddingTop: SPACE.xl, paddingBottom: SPACE.sm },
	end: { paddingVertical: SPACE.xl },
})

export default Stats
