import { useSelector } from 'react-redux'

import { Route } from '../../routes'
import { formOf } from '../../rules/blocks/form'
import { hasApps, isBlocking } from '../../rules/blocks/state'
import EmptyState from '../../ui/EmptyState'
import Page from '../../ui/Page'
import Row from '../../ui/Row'
import RowGroup from '../../ui/RowGroup'
import { METHOD_VIEWS } from '../methods/methodViews'

const firstStepOf = (block) => {
	const blockId = block.id
	if (isBlocking(block)) {
		return { caption: 'Blocking, so the old key comes first', to: [Route.UNLOCK, { blockId, purpose: 'replaceKey' }] }
	}
	if (!hasApps(block)) {
		return { caption: 'Choose its apps again first', to: [Route.BLOCK_EDITOR, { blockId }] }
	}
	return { caption: METHOD_VIEWS[block.method].keyLine, to: [Route.KEY_SETUP, { form: formOf(block), replace: true }] }
}

const ReplaceKey = ({ navigation }) => {
	const blocks = useSelector((state) => state.live.blocks).filter(({ keyHash }) => keyHash !== null)

	const renderBlock = (block) => {
		const { caption, to } = firstStepOf(block)
		const { icon } = METHOD_VIEWS[block.method]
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
