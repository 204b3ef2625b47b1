import { useSelector } from 'react-redux'

import { Route } from '../../routes'
import { formOf } from '../../rules/blocks/form'
import { hasApps, hasKeys, isBlocking, methodOf } from '../../rules/blocks/state'
import { selectBlocks } from '../../store/selectors'
import EmptyState from '../../ui/EmptyState'
import Page from '../../ui/Page'
import Row from '../../ui/Row'
import RowGroup from '../../ui/RowGroup'
import { METHOD_VIEWS } from './methodViews'

const firstStepOf = (block) => {
	const blockId = block.id
	if (isBlocking(block)) {
		return {
			caption: 'Blocking, so the old key comes first',
			to: [Route.KEY_SETUP, { form: formOf(block), replace: true }],
		}
	}
	if (!hasApps(block)) {
		return { caption: 'Choose its apps again first', to: [Route.BLOCK_EDITOR, { blockId }] }
	}
	return {
		caption: METHOD_VIEWS[methodOf(block)].keyLine,
		to: [Route.KEY_SETUP, { form: formOf(block), replace: true }],
	}
}

const ReplaceKey = ({ navigation }) => {
	const blocks = useSelector(selectBlocks).filter(hasKeys)

	const renderBlock = (block) => {
		const { caption, to } = firstStepOf(block)
		const { icon } = METHOD_VIEWS[methodOf(block)]
		return (
			<Row key={block.id} icon={icon} title={block.name} caption={caption} onPress={() => navigation.navigate(...to)} />
		)
	}

	return (
		<Page title="Re-register key" subtitle="Choose a block. Its old key works until you save the new one.">
			{blocks.length > 0 ? (
				<RowGroup>{blocks.map(renderBlock)}</RowGroup>
			) : (
				<EmptyState icon="key" title="No keys yet" message="Blocks that unlock with a tag or a code appear here." />
			)}
		</Page>
	)
}

export default ReplaceKey
