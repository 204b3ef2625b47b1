import ErrorBoundary from '../../ui/ErrorBoundary'

import Crashed from './Crashed'

const fallback = (props) => <Crashed {...props} />

/** A navigator's `screenLayout`: a fault in one screen leaves the others working. */
export const guardScreen = ({ children }) => <ErrorBoundary fallback={fallback}>{children}</ErrorBoundary>
