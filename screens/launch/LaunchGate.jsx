import { useSelector } from 'react-redux'

import { selectLaunch, selectTheme } from '../../store/selectors'
import ThemeProvider from '../../theme/ThemeProvider'
import ToastHost from '../../ui/ToastHost'

import LaunchProblem from './LaunchProblem'
import Splash from './Splash'

/** Holds its children back until the saved state is read, then shows them in the saved theme. */
const LaunchGate = ({ children }) => {
	const { status, message } = useSelector(selectLaunch)
	const preference = useSelector(selectTheme)

	if (status === 'opening') return <Splash />
	return (
		<ThemeProvider preference={preference}>
			{status === 'ready' ? children : <LaunchProblem status={status} message={message} />}
			<ToastHost />
		</ThemeProvider>
	)
}

export default LaunchGate
