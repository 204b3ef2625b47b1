import { useCallback, useEffect, useState } from 'react'
import { useNavigation } from '@react-navigation/native'
import { useSelector } from 'react-redux'

import { useAction } from '../../hooks/useAction'
import { Route } from '../../routes'
import { requestAccess } from '../../store/access'
import { finishOnboarding } from '../../store/prefs'
import { selectHasAccess } from '../../store/selectors'

export const useWelcome = () => {
	const navigation = useNavigation()
	const granted = useSelector(selectHasAccess)
	const [declined, setDeclined] = useState(false)
	const { run, busy, error } = useAction()

	const enter = useCallback(
		async (dispatch, getState) => {
			await dispatch(finishOnboarding())
			// Without access no apps can be chosen, so the editor would be a dead end.
			const names = selectHasAccess(getState()) ? [Route.TABS, Route.BLOCK_EDITOR] : [Route.TABS]
			navigation.reset({ index: names.length - 1, routes: names.map((name) => ({ name })) })
		},
		[navigation],
	)

	const ask = () =>
		run(async (dispatch) => {
			if ((await dispatch(requestAccess())) === 'granted') await dispatch(enter)
			else setDeclined(true)
		})

	// Access given in Settings needs no further tap here.
	useEffect(() => {
		if (declined && granted) run(enter)
	}, [declined, granted, run, enter])

	return { granted, declined, busy, error, ask, goOnWithout: () => run(enter) }
}
