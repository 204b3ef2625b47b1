import { memo } from 'react'
import { StyleSheet } from 'react-native'
import { useNavigation } from '@react-navigation/native'

import { appsText } from '../../helpers/countText'
import { Route } from '../../routes'
import { hasApps, isBlocking, isLocked, methodOf } from '../../rules/blocks/state'
import Button from '../../ui/basics/Button'
import Card from '../../ui/basics/Card'
import IconCircle from '../../ui/basics/IconCircle'
import Stack from '../../ui/basics/Stack'
import Text from '../../ui/basics/Text'
import ConfirmDialog from '../../ui/ConfirmDialog'
import ErrorStrip from '../../ui/ErrorStrip'
import Strip from '../../ui/Strip'
import BreakButton from '../breaks/BreakButton'
import BreakStatus from '../breaks/BreakStatus'
import { METHOD_VIEWS } from '../keys/methodViews'

import BlockFacts from './BlockFacts'
import StateBadge from './StateBadge'
import { useBlockNow } from './useBlockNow'

const BlockRow = ({ block }) => {
	const navigation = useNavigation()
	const { button, dialog, error } = useBlockNow(block)
	const on = isBlocking(block)
	const open = (route) => () => navigation.navigate(route, { blockId: block.id })
	// Every row has the same buttons, so VoiceOver is told whose they are.
	const control = { compact: true, accessibilityHint: block.name }

	return (
		<>
			<Card testID={`block:${block.name}`} tone={on ? 'accent' : undefined}>
				<Stack row>
					<IconCircle name={METHOD_VIEWS[methodOf(block)].icon} size={44} filled={on} />
					<Stack row wrap fill gap="xs" style={styles.heading}>
						<Stack gap={null} style={styles.names}>
							<Text variant="item" level={3}>
								{block.name}
							</Text>
							<Text variant="caption" tone="soft">
								{hasApps(block) ? appsText(block.appCounts) : 'No apps'}
							</Text>
						</Stack>
						<StateBadge block={block} />
					</Stack>
				</Stack>
				<BlockFacts block={block} />
				{!hasApps(block) && (
					<Strip
						tone="warning"
						message="iOS forgot this block’s apps when Screen Time was turned off."
						action={{ title: 'Choose them again', onPress: open(Route.BLOCK_EDITOR) }}
					/>
				)}
				<BreakStatus block={block} />
				<Stack row wrap gap="sm">
					{isLocked(block) ? (
						<Button {...control} title="Unlock" icon="lock-open" onPress={open(Route.UNLOCK)} style={styles.main} />
					) : (
						<Button {...control} title="Block Now" icon="lock" style={styles.main} {...button} />
					)}
					<BreakButton block={block} {...control} style={styles.edit} />
					<Button {...control} title="Edit" variant="outline" onPress={open(Route.BLOCK_EDITOR)} style={styles.edit} />
				</Stack>
			</Card>
			<ErrorStrip error={error} />
			<ConfirmDialog icon="lock" title={`Start “${block.name}”?`} verb="Start" {...dialog} />
		</>
	)
}

const styles = StyleSheet.create({
	heading: { justifyContent: 'space-between' },
	// The badge drops below a name that needs the whole width.
	names: { maxWidth: '100%' },
	main: { flexGrow: 5 },
	edit: { flexGrow: 1 },
})

export default memo(BlockRow)
