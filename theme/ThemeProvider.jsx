import { useEffect } from 'react'
import { StatusBar } from 'react-native'

import { setAppScheme, useSystemScheme } from '../device/appearance'

import { THEMES } from './themes'
import { ThemeContext } from './useTheme'

const CHOSEN_SCHEME = { LIGHT: 'light', DARK: 'dark', SYSTEM: null }

/** Derives the theme from the preference, and passes it on to the status bar and iOS's own sheets. */
const ThemeProvider = ({ preference = 'SYSTEM', children }) => {
	const systemScheme = useSystemScheme()
	const chosen = CHOSEN_SCHEME[preference]
	const scheme = chosen ?? systemScheme

	useEffect(() => {
		setAppScheme(chosen)
	}, [chosen])

	return (
		<ThemeContext value={THEMES[scheme]}>
			<StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
			{children}
		</ThemeContext>
	)
}

export default ThemeProvider
