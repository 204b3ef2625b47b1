import { useEffect, useEffectEvent, useState } from 'react'
import { useIsFocused } from '@react-navigation/native'
import { useSelector } from 'react-redux'

import { Route } from '../../routes'
import { readerOf, readersOf } from '../../rules/keys/kinds'
import { selectBlock, selectIsLetThrough, selectZone } from '../../store/selectors'
import Button from '../../ui/basics/Button'
import Field from '../../ui/basics/Field'
import OptionCard from '../../ui/OptionCard'
import Page from '../../ui/Page'
import RadioGroup from '../../ui/RadioGroup'
import Row from '../../ui/Row'
import RowGroup from '../../ui/RowGroup'
import Strip from '../../ui/Strip'
import { useAllowance } from '../emergency/useAllowance'
import { keyCaption, keyTitle } from '../keys/keyText'
import { KIND_VIEWS } from '../keys/kindViews'

import NoWayLeft from './NoWayLeft'

const QUESTION = 'Which one is lost?'
const PURPOSE = 'change'

const STEPS = [
	{ icon: 'life-ring', title: 'Use an emergency unblock', caption: 'It stands in for the key, once.' },
	{ icon: 'arrows-rotate', title: 'Replace the lost key', caption: 'Any barcode in the house will do for now.' },
	{ icon: 'key', title: 'Add a spare', caption: 'On the block’s Edit page, so that the next loss costs nothing.' },
]

/** With one key there may still be another copy of it. */
const COPIES = {
	QR: 'Any other print of the same code works too.',
	BARCODE: 'The barcode on any other copy of the same product works too.',
}

/** Leads through a spare key or an emergency unblock to replacing the lost key. */
const LostKey = ({ navigation, route }) => {
	const { blockId } = route.params
	const focused = useIsFocused()
	const zone = useSelector(selectZone)
	const block = useSelector((state) => selectBlock(state, blockId))
	const isLetThrough = useSelector((state) => selectIsLetThrough(state, { blockId, purpose: PURPOSE }))
	const { left, refreshDate } = useAllowance()
	const [lost, setLost] = useState(() => block.keys.find((key) => readerOf(key) === readersOf(block)[0]).hash)

	const goOnToReplace = useEffectEvent(() => {
		const kept = navigation.getState().routes.filter(({ name }) => name !== Route.UNLOCK && name !== Route.LOST_KEY)
		const routes = [...kept, { name: Route.KEY_CHOICE, params: { blockId, replaces: lost } }]
		navigation.reset({ index: routes.length - 1, routes })
	})
	useEffect(() => {
		if (focused && isLetThrough) goOnToReplace()
	}, [focused, isLetThrough])

	if (!block) return null

	const hasSpare = block.keys.length > 1
	const open = (name) => () => navigation.navigate(name, { blockId, purpose: PURPOSE, lost })
	const copy = !hasSpare && COPIES[block.keys[0].kind]

	if (!hasSpare && left <= 0) return <NoWayLeft block={block} copy={copy} refreshDate={refreshDate} />

	const footer = (
		<>
			{hasSpare && <Button title="Use a spare key" icon="key" onPress={open(Route.UNLOCK)} />}
			<Button
				title={`Emergency unblock (${left} left)`}
				icon="life-ring"
				variant={hasSpare ? 'outline' : 'main'}
				onPress={open(Route.EMERGENCY)}
			/>
		</>
	)

	return (
		<Page
			title="Lost your key?"
			subtitle={hasSpare ? 'Use a spare, and then replace the lost one.' : `“${block.name}” has no spare.`}
			footer={footer}
		>
			{hasSpare && (
				<Field label={QUESTION}>
					<RadioGroup label={QUESTION}>
						{block.keys.map((key) => (
							<OptionCard
								key={key.hash}
								icon={KIND_VIEWS[key.kind].icon}
								title={keyTitle(block, key)}
								caption={keyCaption(key, zone)}
								checked={key.hash === lost}
								onPress={() => setLost(key.hash)}
							/>
						))}
					</RadioGroup>
				</Field>
			)}
			{copy && <Strip message={copy} />}
			{!hasSpare && (
				<RowGroup>
					{STEPS.map((step) => (
						<Row key={step.title} {...step} />
					))}
				</RowGroup>
			)}
		</Page>
	)
}

export default LostKey
