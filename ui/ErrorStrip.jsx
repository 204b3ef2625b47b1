import Strip from './Strip'

/** Shows the error of `useAction`, or nothing without one. Other props go to the strip. */
const ErrorStrip = ({ error, ...rest }) => (error ? <Strip tone="danger" message={error.message} {...rest} /> : null)

export default ErrorStrip
