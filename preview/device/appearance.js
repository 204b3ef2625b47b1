import { useColorScheme } from 'react-native'

import { changed, state } from '../phone/state'
import { usePhone } from '../usePhone'

/** The phone follows the computer's theme until its own is set. */
export const useSystemScheme = () => {
	const computer = useColorScheme()
	return usePhone(({ disk }) => disk.settings.scheme) ?? (computer === 'dark' ? 'dark' : 'light')
}

export const setAppScheme = (scheme) => {
	if (state.live.app !== null) {
		state.live.app.scheme = scheme
		changed()
	}
}
