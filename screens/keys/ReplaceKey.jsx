import { useSelector } from 'react-redux'

import { Route } from '../../routes'
import { selectBlocks, selectMayChangeKeys, selectZone } from '../../store/selectors'
import EmptyState from '../../ui/EmptyState'
import Page from '../../ui/Page'
import Row from '../../ui/Row'
import RowGroup from '../../ui/RowGroup'

import { keyCaption, keyTitle } from './keyText'
import { KIND_VIEWS } from './kindViews'

const KeyRow = ({ block, blockKey, onPress }) => (
	<Row
		icon={KIND_VIEWS[blockKey.kind].icon}
		title={block.keys.length === 1 ? block.name : `${block.name}: ${keyTitle(block, blockKey)}`}
		caption={keyCaption(blockKey, useSelector(selectZone))}
		locked={useSelector((state) => !selectMayChangeKeys(state, block))}
		onPress={onPress}
	/>
)

/** Settings' Re-register key: a new key of the same kind, for any key of any block. */
const ReplaceKey = ({ navigation }) => {
	const blocks = useSelector(selectBlocks)
	const replace = (blockId, { kind, hash }) =>
		navigation.navigate(KIND_VIEWS[kind].isAvailable() ? Route.KEY_SETUP : Route.KEY_CHOICE, {
			blockId,
			kind,
			replaces: hash,
		})
	const rows = blocks.flatMap((block) =>
		block.keys.map((key) => (
			<KeyRow key={block.id + key.hash} block={block} blockKey={key} onPress={() => replace(block.id, key)} />
		)),
	)

	return (
		<Page
			title="Re-register key"
			subtitle={rows.length > 0 && 'Choose the key to replace. It works until you save the new one.'}
		>
			{rows.length > 0 ? (
				<RowGroup>{rows}</RowGroup>
			) : (
				<EmptyState icon="key" title="No keys yet" message="Blocks that unlock with a tag or a code appear here." />
			)}
		</Page>
	)
}

export default ReplaceKey
