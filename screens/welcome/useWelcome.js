import { useCallback, useEffect, useState } from 'react'
import { useNavigation } from '@react-navigation/native'
import { useSelector } from 'react-redux'

import { useAction } from '../../hooks/useAction'
import { Route } from '../../routes'
import { requestAccess } from '../../store/access'
import { finishOnboarding } from '../../store/prefs'

export const useWelcome = () => {
	const navigation = useNavigation()
	const granted = useSelector((state) => state.phone.access === 'granted')
	const [declined, setDeclined] = useState(false)
	const { run, busy, error } = useAction()

	const enter = useCallback(
		async (dispatch) => {
			await dispatch(finishOnboarding())
			navigation.reset({ index: 1, routes: [{ name: Route.TABS }, { name: Route.BLOCK_EDITOR }] })
		},
		[navigation],
	)

	const ask = () =>
		run(async (dispatch) => {
			if ((await dispatch(requestAccess())) === 'granted') await enter(dispatch)
			else setDeclined(true)
		})

	// Access given in Settings needs no further tap here.
	useEffect(() => {
		if (declined && granted) run(enter)
	}, [declined, granted, run, enter])

	return { declined, busy, error, ask, goOnWithout: () => run(enter) }
}
