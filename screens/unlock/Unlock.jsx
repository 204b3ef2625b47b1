import { useDispatch, useSelector } from 'react-redux'

import { haptic } from '../../device/haptics'
import { Route } from '../../routes'
import { methodOf } from '../../rules/blocks/state'
import { cameraScan, tagScan } from '../../rules/keys/kinds'
import { selectBlock } from '../../store/selectors'
import { unlock } from '../../store/unlocking'
import TextLink from '../../ui/basics/TextLink'
import Strip from '../../ui/Strip'
import { useAllowance } from '../emergency/useAllowance'
import { METHOD_VIEWS } from '../keys/methodViews'

import { purposeText } from './unlockText'
import { useFinishUnlock } from './useFinishUnlock'

const Unlock = ({ navigation, route }) => {
	const { blockId, purpose } = route.params
	const dispatch = useDispatch()
	const block = useSelector((state) => selectBlock(state, blockId))
	const { left } = useAllowance()
	useFinishUnlock({ blockId, purpose })
	if (!block) return null

	const MethodUnlock = METHOD_VIEWS[methodOf(block)].getUnlock()
	const footer = (
		<>
			{purpose && <Strip message={purposeText(block, purpose)} />}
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
			title={purpose ? 'Use your key' : 'Unlock'}
			onScan={async (key) => {
				await dispatch(unlock(blockId, methodOf(block) === 'NFC' ? tagScan(key) : cameraScan(key), purpose))
				haptic('success')
			}}
			footer={footer}
		/>
	)
}

export default Unlock
