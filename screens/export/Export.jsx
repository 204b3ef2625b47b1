import { useMemo, useState } from 'react'
import { useSelector } from 'react-redux'

import { filterOf, firstChoices } from '../../rules/export/filter'
import { dayOf } from '../../rules/time/units'
import { offsetAt } from '../../rules/time/zone'
import EmptyState from '../../ui/EmptyState'
import ErrorStrip from '../../ui/ErrorStrip'
import Page from '../../ui/Page'
import Skeleton from '../../ui/Skeleton'
import Strip from '../../ui/Strip'

import BlockChoice from './BlockChoice'
import ExportFooter from './ExportFooter'
import { gapText } from './exportText'
import PreviewTable from './PreviewTable'
import RangeChoice from './RangeChoice'
import { useExportPreview } from './useExportPreview'
import { useExportRun } from './useExportRun'

const selectToday = ({ live, phone }) => dayOf(live.at, offsetAt(phone.zone, live.at))

const Export = () => {
	const today = useSelector(selectToday)
	const [choices, setChoices] = useState(() => firstChoices(today))
	const filter = useMemo(() => filterOf(choices, today), [choices, today])
	const { outline, preview, error, retry } = useExportPreview(filter)
	const run = useExportRun()
	const hasNoHistory = outline?.spans.length === 0

	/** A file that is being written would no longer be what the screen shows. */
	const choose = (change) => {
		run.reset()
		setChoices((before) => ({ ...before, ...change }))
	}

	return (
		<Page
			title="Export history"
			subtitle="A CSV file with one row for each session."
			footer={<ExportFooter run={run} preview={preview} isCounting={!error} onExport={() => run.start(filter)} />}
		>
			<ErrorStrip error={error} action={{ title: 'Retry', onPress: retry }} />
			{preview?.incompleteWeeks.length > 0 && !run.result && <Strip tone="warning" message={gapText(preview)} />}
			{!hasNoHistory && <RangeChoice {...choices} filter={filter} onChange={choose} />}
			{outline && !hasNoHistory && <BlockChoice outline={outline} leftOut={choices.leftOut} onChange={choose} />}
			{!outline && !error && <Skeleton label="Reading your history" />}
			{preview?.count > 0 && <PreviewTable table={preview.table} />}
			{preview?.count === 0 && (
				<EmptyState
					icon="file-csv"
					title="Nothing to export"
					message={hasNoHistory ? 'Each time a block runs, it adds a row.' : 'Choose a longer range or more blocks.'}
				/>
			)}
		</Page>
	)
}

export default Export
