import { useEffect, useEffectEvent, useRef } from 'react'
import { useIsFocused, useNavigation } from '@react-navigation/native'
import { useDispatch, useSelector } from 'react-redux'

import { useAction } from '../../hooks/useAction'
import { Route } from '../../routes'
import { selectIsLetThrough } from '../../store/selectors'
import { dropProofs } from '../../store/unlocking'

/**
 * `useAction` for a change that a block may refuse. `offer` is then the refusal's "Use key" button, for `ErrorStrip`'s
 * `action`. Once the key has been used, the same work runs again, so put all that should follow the change inside it.
 * A refusal that was not taken up goes when its cause does.
 */
export const useChange = () => {
	const dispatch = useDispatch()
	const navigation = useNavigation()
	const focused = useIsFocused()
	const { run, busy, error, clearError } = useAction()
	const refusal = error?.blockId ? error : null
	const isLetThrough = useSelector((state) => refusal !== null && selectIsLetThrough(state, refusal))
	const work = useRef(null)
	const wentForKey = useRef(false)
	const hasProof = useRef(false)

	const carryOn = useEffectEvent(() => {
		if (isLetThrough && wentForKey.current) {
			hasProof.current = true
			run(work.current)
		} else if (isLetThrough) {
			clearError()
		}
		wentForKey.current = false
	})
	useEffect(() => {
		if (focused) carryOn()
	}, [focused, isLetThrough])

	// A key that was used for this screen's change does not outlast the screen.
	useEffect(
		() => () => {
			if (hasProof.current) dispatch(dropProofs())
		},
		[dispatch],
	)

	const goForKey = () => {
		wentForKey.current = true
		navigation.navigate(Route.UNLOCK, { blockId: refusal.blockId, purpose: refusal.purpose })
	}

	return {
		run: (thunk) => {
			work.current = thunk
			return run(thunk)
		},
		busy,
		error,
		clearError,
		offer: refusal ? { title: 'Use key', icon: 'key', onPress: goForKey } : undefined,
	}
}
