import { useEffect } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { Route } from '../../routes'
import { selectBlock } from '../../store/selectors'
import { dropProofs } from '../../store/unlocking'
import Stack from '../../ui/basics/Stack'
import Page from '../../ui/Page'
import Row from '../../ui/Row'
import RowGroup from '../../ui/RowGroup'
import Strip from '../../ui/Strip'
import { useGate } from '../refusals/useGate'

import { keyTitle } from './keyText'
import { KIND_VIEWS } from './kindViews'

/** Which kind of key to add, or to put in another's place. */
const KeyChoice = ({ navigation, route }) => {
	const { blockId, replaces } = route.params
	const dispatch = useDispatch()
	const block = useSelector((state) => selectBlock(state, blockId))
	const gate = useGate(block, replaces ? 'replace a key' : 'add a key', 'keys')
	const old = block?.keys.find(({ hash }) => hash === replaces)

	// After a lost key, the user arrives with a spare already scanned.
	useEffect(
		() => () => {
			dispatch(dropProofs())
		},
		[dispatch],
	)

	if (!block) return <Page />
	return (
		<Page
			title={replaces ? 'Replace a key' : 'Add a key'}
			subtitle={
				old
					? `The new key takes the place of “${keyTitle(block, old)}” once you save it.`
					: `Any one of its keys unlocks “${block.name}”. With a spare, a lost key costs no emergency unblock.`
			}
		>
			{gate && <Strip icon="lock" message={gate.message} action={gate.offer} />}
			<Stack gap="sm">
				{Object.entries(KIND_VIEWS)
					.filter(([, view]) => view.isAvailable())
					.map(([kind, { title, icon, summary }]) => (
						<RowGroup key={kind}>
							<Row
								icon={icon}
								title={title}
								caption={summary}
								locked={Boolean(gate)}
								onPress={() => navigation.navigate(Route.KEY_SETUP, { blockId, kind, replaces })}
							/>
						</RowGroup>
					))}
			</Stack>
		</Page>
	)
}

export default KeyChoice
