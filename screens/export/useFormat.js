import { useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { setPref } from '../../store/prefs'
import { selectPrefs } from '../../store/selectors'
import { showToast } from '../../ui/toast'

/** The format's name, and the function that chooses one. A choice that cannot be stored still holds for this visit. */
export const useFormat = () => {
	const dispatch = useDispatch()
	const remembered = useSelector(selectPrefs).exportFormat
	const [chosen, setChosen] = useState(remembered === 'SPREADSHEET' ? remembered : 'STANDARD')
	const choose = (name) => {
		setChosen(name)
		dispatch(setPref('exportFormat', name)).catch(({ message }) =>
			showToast(`This format will not be remembered. ${message}`, 'error'),
		)
	}
	return [chosen, choose]
}
