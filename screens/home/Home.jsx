import { useCallback } from 'react'
import { useFocusEffect, useNavigation } from '@react-navigation/native'
import { useSelector } from 'react-redux'

import { useAction } from '../../hooks/useAction'
import { Route } from '../../routes'
import { requireRoomForBlock } from '../../rules/blocks/form'
import { selectBlocks, selectLacksAccess, selectLive } from '../../store/selectors'
import Button from '../../ui/basics/Button'
import Stack from '../../ui/basics/Stack'
import EmptyState from '../../ui/EmptyState'
import ErrorStrip from '../../ui/ErrorStrip'
import Page from '../../ui/Page'
import Section from '../../ui/Section'
import UnwatchedBanner from '../places/UnwatchedBanner'

import AccessPrompt from './AccessPrompt'
import BlockRow from './BlockRow'
import Headline from './Headline'
import SetupBanners from './SetupBanners'
import TroubleBanners from './TroubleBanners'

const Home = () => {
	const navigation = useNavigation()
	const blocks = useSelector(selectBlocks)
	const lacksAccess = useSelector(selectLacksAccess)
	const { run, error, clearError } = useAction()
	useFocusEffect(useCallback(() => clearError, [clearError]))

	const create = {
		title: 'Create',
		icon: 'plus',
		onPress: () =>
			run((_dispatch, getState) => {
				requireRoomForBlock(selectLive(getState()))
				navigation.navigate(Route.BLOCK_EDITOR)
			}),
	}
	const isEmpty = blocks.length === 0

	return (
		<Page kind="tab" title="Home" action={!isEmpty && <Button compact variant="tinted" {...create} />}>
			<ErrorStrip error={error} />
			<TroubleBanners />
			<UnwatchedBanner />
			{lacksAccess ? <AccessPrompt /> : !isEmpty && <Headline blocks={blocks} />}
			<SetupBanners />
			<Section title="Your blocks">
				<Stack>
					{blocks.map((block) => (
						<BlockRow key={block.id} block={block} />
					))}
					{isEmpty && (
						<EmptyState
							icon="lock"
							title="No blocks yet"
							message="Choose the apps that pull you away, and the key that opens them."
							action={create}
						/>
					)}
					{isEmpty && lacksAccess && <Button title="Block Now" icon="lock" disabled />}
				</Stack>
			</Section>
		</Page>
	)
}

export default Home
