import { useState } from 'react'
import { useSelector } from 'react-redux'

import { haptic } from '../../device/haptics'
import { useAction } from '../../hooks/useAction'
import { hasApps, isBlocking, methodOf } from '../../rules/blocks/state'
import { blockNow } from '../../store/blocks'
import { selectHasAccess } from '../../store/selectors'
import { useAllowance } from '../emergency/useAllowance'
import { METHOD_VIEWS } from '../keys/methodViews'

/** A row's Block Now: the props of its `button`, and of the one `dialog` that gives every reason to think twice. */
export const useBlockNow = (block) => {
	const { run, busy, error } = useAction()
	const [asking, setAsking] = useState(false)
	const { left, refreshDate } = useAllowance()
	const canStart = useSelector(selectHasAccess) && hasApps(block) && !isBlocking(block)
	const methodWarning = useSelector((state) => METHOD_VIEWS[methodOf(block)].blockNowWarning?.(block, state))

	const warning = [methodWarning, left <= 0 && `You have no emergency unblocks left until ${refreshDate}.`]
		.filter(Boolean)
		.join('\n\n')

	// The question lapses if, say, a schedule starts the block meanwhile.
	if (asking && !(canStart && warning)) setAsking(false)

	const start = async () => {
		setAsking(false)
		if (await run(blockNow(block.id))) haptic('commit')
	}

	return {
		error: canStart ? error : null,
		button: { disabled: !canStart, loading: busy, onPress: warning ? () => setAsking(true) : start },
		dialog: { visible: asking, message: warning, onConfirm: start, onCancel: () => setAsking(false) },
	}
}
