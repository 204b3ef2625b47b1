import { useCallback, useEffect, useEffectEvent, useRef } from 'react'
import { useIsFocused, useNavigation } from '@react-navigation/native'
import { useStore } from 'react-redux'

import { Route } from '../../routes'
import { hasKeys } from '../../rules/blocks/state'
import { selectBlock, selectIsLetThrough } from '../../store/selectors'
import { dropProofs } from '../../store/unlocking'

const USE_KEY = { title: 'Use key', icon: 'key' }
/** A Location block has no key to use. */
const UNLOCK = { title: 'Unlock', icon: 'lock-open' }

/**
 * `offer` is a refusal's "Use key" button, which leads to Unlock and back. The key then counts for this screen and those
 * that it opens, until the screen is closed, its tab is left, or `forgetKey` is called.
 *
 * @param {?object} refusal
 * @param {function} [on.letThrough] - The user is back, and the block no longer stands in the way.
 * @param {function} [on.left] - The screen was left for anything but the key.
 */
export const useKeyOffer = (refusal, on = {}) => {
	const store = useStore()
	const navigation = useNavigation()
	const focused = useIsFocused()
	const wentFor = useRef(null)
	const hasProof = useRef(false)

	const forgetKey = useCallback(() => {
		if (hasProof.current) store.dispatch(dropProofs())
		hasProof.current = false
	}, [store])

	const arrive = useEffectEvent(() => {
		const asked = wentFor.current
		wentFor.current = null
		if (asked && selectIsLetThrough(store.getState(), asked)) on.letThrough?.()
	})
	const leave = useEffectEvent(() => {
		if (wentFor.current) return
		// A tab is never closed.
		if (navigation.getState().type === 'tab') forgetKey()
		on.left?.()
	})
	useEffect(() => {
		if (focused) arrive()
		else leave()
	}, [focused])
	useEffect(() => forgetKey, [forgetKey])

	const goForKey = () => {
		wentFor.current = refusal
		hasProof.current = true
		navigation.navigate(Route.UNLOCK, { blockId: refusal.blockId, purpose: refusal.purpose })
	}

	const block = refusal && selectBlock(store.getState(), refusal.blockId)
	return { offer: block ? { ...(hasKeys(block) ? USE_KEY : UNLOCK), onPress: goForKey } : undefined, forgetKey }
}
