import { useEffect, useState } from 'react'
import { useNavigation } from '@react-navigation/native'
import { useSelector, useStore } from 'react-redux'

import { haptic } from '../../device/haptics'
import { onForegroundChange } from '../../device/lifecycle'
import { useAction } from '../../hooks/useAction'
import { hasApps, isBlocking } from '../../rules/blocks/state'
import { blockNow } from '../../store/blocks'
import { selectHasAccess } from '../../store/selectors'

import { selectStartWarning } from './startWarnings'

/** A row's Block Now: the props of its `button`, and of its `StartQuestion` while that is asked. */
export const useBlockNow = (block) => {
	const store = useStore()
	const navigation = useNavigation()
	const { run, busy, error, clearError } = useAction()
	const [asking, setAsking] = useState(false)
	const canStart = useSelector(selectHasAccess) && hasApps(block) && !isBlocking(block)

	// The question lapses if a schedule starts the block meanwhile.
	if (asking && !canStart) setAsking(false)
	if (error && !canStart) clearError()

	// Mending a failure means leaving the screen, after which it may no longer be true.
	useEffect(() => {
		if (!error) return
		const stops = [navigation.addListener('blur', clearError), onForegroundChange(clearError)]
		return () => stops.forEach((stop) => stop())
	}, [error, navigation, clearError])

	const start = async () => {
		setAsking(false)
		if (await run(blockNow(block.id))) haptic('commit')
	}
	const press = () => (selectStartWarning(store.getState(), block) ? setAsking(true) : start())

	return {
		error,
		button: { disabled: !canStart, loading: busy, onPress: press },
		question: asking && { onConfirm: start, onCancel: () => setAsking(false) },
	}
}
