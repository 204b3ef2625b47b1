import { useEffect, useEffectEvent } from 'react'
import { useIsFocused, useNavigation } from '@react-navigation/native'
import { useSelector, useStore } from 'react-redux'

import { haptic } from '../../device/haptics'
import { Route } from '../../routes'
import { formOf } from '../../rules/blocks/form'
import { isBlocking, isLocked } from '../../rules/blocks/state'
import { deleteBlock } from '../../store/blocks'
import { selectBlock, selectIsLetThrough, selectMayChangeKeys } from '../../store/selectors'
import { showToast } from '../../ui/toast'

const FOR_REFUSAL = ['change', 'keys']
const EARNED = ['KEY', 'RETURNED']

/** Swaps Unlock and Emergency for key set-up, or returns to the one that sent the user here. */
const goOnToNewKey = (navigation, block) => {
	const routes = navigation.getState().routes.filter(({ name }) => name !== Route.UNLOCK && name !== Route.EMERGENCY)
	if (routes.at(-1).name !== Route.KEY_SETUP) {
		routes.push({ name: Route.KEY_SETUP, params: { form: formOf(block), replace: true } })
	}
	navigation.reset({ index: routes.length - 1, routes })
}

/**
 * Once the block stops blocking, for whatever reason, finishes what the user came for and leaves. For `replaceKey`,
 * proof of the old key is enough. Only the screen in front acts, so Unlock and Emergency can both call it.
 */
export const useFinishUnlock = ({ blockId, purpose }) => {
	const navigation = useNavigation()
	const store = useStore()
	const focused = useIsFocused()
	const done = useSelector((state) => {
		const block = selectBlock(state, blockId)
		if (FOR_REFUSAL.includes(purpose)) return selectIsLetThrough(state, { blockId, purpose })
		return !block || (purpose === 'replaceKey' ? selectMayChangeKeys(state, block) : !isLocked(block))
	})

	const finish = useEffectEvent(async () => {
		const block = selectBlock(store.getState(), blockId)
		if (!block) return navigation.popToTop()
		if (isBlocking(block) || EARNED.includes(block.lastEnd?.reason)) haptic('success')
		if (FOR_REFUSAL.includes(purpose)) {
			const { routes } = navigation.getState()
			return navigation.pop(routes.length - routes.findLastIndex(({ name }) => name === Route.UNLOCK))
		}
		if (purpose === 'replaceKey') return goOnToNewKey(navigation, block)

		navigation.popToTop()
		if (purpose !== 'delete') return
		try {
			await store.dispatch(deleteBlock(blockId))
			showToast('Block deleted')
		} catch (error) {
			showToast(error.message, 'error')
		}
	})

	useEffect(() => {
		if (focused && done) finish()
	}, [focused, done])
}
