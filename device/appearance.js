import { Appearance, useColorScheme } from 'react-native'

/** While `setAppScheme` forces a scheme, iOS reports that one. The system's comes back just after null is set. */
export const useSystemScheme = () => (useColorScheme() === 'dark' ? 'dark' : 'light')

/** React Native would keep null as the scheme, and then miss a system scheme that had not changed. */
export const setAppScheme = (scheme) => Appearance.setColorScheme(scheme ?? 'auto')
