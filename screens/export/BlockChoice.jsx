import { useMemo } from 'react'
import { useSelector } from 'react-redux'

import { daysText } from '../../helpers/timeText'
import { blockChoicesOf } from '../../rules/export/outline'
import { selectBlocks } from '../../store/selectors'
import CheckRow from '../../ui/CheckRow'
import RowGroup from '../../ui/RowGroup'
import Section from '../../ui/Section'

const STATUS = { imported: 'Imported', deleted: 'Deleted' }

const captionOf = ({ status, formerName, firstDay, lastDay }) =>
	[STATUS[status], formerName && `Was “${formerName}”`, daysText(firstDay, lastDay)].filter(Boolean).join(' · ')

const BlockChoice = ({ outline, leftOut, onChange }) => {
	const liveBlocks = useSelector(selectBlocks)
	const blocks = useMemo(() => blockChoicesOf(outline, liveBlocks), [outline, liveBlocks])
	const hasAll = leftOut.length === 0

	const toggleAll = () => onChange({ leftOut: hasAll ? blocks.flatMap(({ keys }) => keys) : [] })
	const isTicked = ({ keys }) => !leftOut.includes(keys[0])
	const toggle = ({ keys }) =>
		onChange({ leftOut: isTicked({ keys }) ? [...leftOut, ...keys] : leftOut.filter((key) => !keys.includes(key)) })

	return (
		<Section title="Blocks">
			<RowGroup>
				{blocks.length > 1 && <CheckRow title="All blocks" checked={hasAll} onPress={toggleAll} />}
				{blocks.map((block) => (
					<CheckRow
						key={block.keys[0]}
						title={block.title}
						caption={captionOf(block)}
						checked={isTicked(block)}
						onPress={() => toggle(block)}
					/>
				))}
			</RowGroup>
		</Section>
	)
}

export default BlockChoice
