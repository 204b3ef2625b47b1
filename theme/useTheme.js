import { createContext, use } from 'react'

import { THEMES } from './themes'

export const ThemeContext = createContext(THEMES.dark)

export const useTheme = () => use(ThemeContext)
