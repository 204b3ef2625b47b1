import { useMemo } from 'react'
import { useSelector } from 'react-redux'

import { blockChoicesOf } from '../../rules/export/outline'
import { selectBlocks } from '../../store/selectors'
import CheckRow from '../../ui/CheckRow'
import RowGroup from '../../ui/RowGroup'
import Section from '../../ui/Section'

import { daysText } from './exportText'

const captionOf = ({ deleted, formerName, firstDay, lastDay }) =>
	[deleted && 'Deleted', formerName && `Was “${formerName}”`, daysText(firstDay, lastDay)].filter(Boolean).join(' · ')

const BlockChoice = ({ outline, leftOut, onChange }) => {
	const liveBlocks = useSelector(selectBlocks)
	const blocks = useMemo(() => blockChoicesOf(outline, liveBlocks), [outline, liveBlocks])
	const hasAll = leftOut.length === 0

	const toggleAll = () => onChange({ leftOut: hasAll ? blocks.map(({ id }) => id) : [] })
	const toggle = (id) =>
		onChange({ leftOut: leftOut.includes(id) ? leftOut.filter((other) => other !== id) : [...leftOut, id] })

	return (
		<Section title="Blocks">
			<RowGroup>
				{blocks.length > 1 && <CheckRow title="All blocks" checked={hasAll} onPress={toggleAll} />}
				{blocks.map((block) => (
					<CheckRow
						key={block.id}
						title={block.title}
						caption={captionOf(block)}
						checked={!leftOut.includes(block.id)}
						onPress={() => toggle(block.id)}
					/>
				))}
			</RowGroup>
		</Section>
	)
}

export default BlockChoice
