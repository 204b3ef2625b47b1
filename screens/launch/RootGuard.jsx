import ThemeProvider from '../../theme/ThemeProvider'
import ErrorBoundary from '../../ui/ErrorBoundary'
import Strip from '../../ui/Strip'

import DeadEnd from './DeadEnd'

// It reads nothing from the store, not even the theme, since the fault may lie there.
const fallback = ({ error, retry }) => (
	<ThemeProvider>
		<DeadEnd
			tone="danger"
			title="The app stopped working"
			message="Your blocks and history are safe."
			action={{ title: 'Retry', onPress: retry }}
		>
			<Strip tone="soft" icon="bug" message={error.message} />
		</DeadEnd>
	</ThemeProvider>
)

/** Catches a fault above the screens, which would otherwise close the app at each launch. */
const RootGuard = ({ children }) => <ErrorBoundary fallback={fallback}>{children}</ErrorBoundary>

export default RootGuard
