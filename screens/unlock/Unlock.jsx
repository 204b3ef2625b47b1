import { useDispatch, useSelector } from 'react-redux'

import { Route } from '../../routes'
import { methodOf } from '../../rules/blocks/state'
import { cameraScan, tagScan } from '../../rules/keys/kinds'
import { selectBlock } from '../../store/selectors'
import { unlock } from '../../store/unlocking'
import TextLink from '../../ui/basics/TextLink'
import Strip from '../../ui/Strip'
import { useAllowance } from '../emergency/useAllowance'
import { METHOD_VIEWS } from '../keys/methodViews'

import { useFinishUnlock } from './useFinishUnlock'

const PURPOSES = {
	unlock: { title: 'Unlock', scan: unlock },
	change: { title: 'Use your key', scan: (blockId, scan) => unlock(blockId, scan, 'change') },
	keys: { title: 'Use your key', scan: (blockId, scan) => unlock(blockId, scan, 'keys') },
	delete: {
		title: 'Unlock to delete',
		scan: unlock,
		note: { tone: 'warning', icon: 'trash-can', message: 'The block is deleted once it ends.' },
	},
	replaceKey: {
		title: 'Old key first',
		scan: (blockId, scan) => unlock(blockId, scan, 'keys'),
		note: { message: 'This scan will not end the block.' },
	},
}

const Unlock = ({ navigation, route }) => {
	const { blockId, purpose = 'unlock' } = route.params
	const dispatch = useDispatch()
	const block = useSelector((state) => selectBlock(state, blockId))
	const { left } = useAllowance()
	useFinishUnlock({ blockId, purpose })
	if (!block) return null

	const { title, scan, note } = PURPOSES[purpose]
	const MethodUnlock = METHOD_VIEWS[methodOf(block)].getUnlock()
	const footer = (
		<>
			{note && <Strip {...note} />}
			<TextLink
				title={`Emergency unblock (${left} left)`}
				tone="soft"
				icon="life-ring"
				center
				onPress={() => navigation.navigate(Route.EMERGENCY, { blockId, purpose })}
			/>
		</>
	)

	return (
		<MethodUnlock
			block={block}
			title={title}
			onScan={(key) => dispatch(scan(blockId, methodOf(block) === 'NFC' ? tagScan(key) : cameraScan(key)))}
			footer={footer}
		/>
	)
}

export default Unlock
