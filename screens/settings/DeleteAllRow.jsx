import { useState } from 'react'

import { requireErasable } from '../../rules/settings'
import { eraseAll } from '../../store/prefs'
import { check } from '../../store/transact'
import Icon from '../../ui/basics/Icon'
import Stack from '../../ui/basics/Stack'
import Text from '../../ui/basics/Text'
import ConfirmDialog from '../../ui/ConfirmDialog'
import Row from '../../ui/Row'

const LOSSES = ['Every block and its key', 'Every schedule', 'History and streaks', 'Your preferences']

/** `run` and `busy` are the screen's `useAction`, which shows any refusal. */
const DeleteAllRow = ({ run, busy }) => {
	const [asking, setAsking] = useState(false)

	const ask = async () => setAsking(await run(check(requireErasable)))
	const erase = async () => {
		await run(eraseAll())
		setAsking(false)
	}

	return (
		<>
			<Row icon="trash-can" tone="danger" title="Delete all data" onPress={ask} />
			<ConfirmDialog
				danger
				visible={asking}
				busy={busy}
				icon="trash-can"
				title="Delete everything?"
				message="This cannot be undone. Export your history first if you want to keep it."
				verb="Delete"
				onConfirm={erase}
				onCancel={() => setAsking(false)}
			>
				<Stack gap="sm">
					{LOSSES.map((loss) => (
						<Stack key={loss} row>
							<Icon name="xmark" size={14} tone="danger" />
							<Text variant="detail">{loss}</Text>
						</Stack>
					))}
				</Stack>
			</ConfirmDialog>
		</>
	)
}

export default DeleteAllRow
