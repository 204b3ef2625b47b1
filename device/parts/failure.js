/** An error that a screen can show as it is. `cause` keeps the library's own for debugging. */
export const failure = (message, { code, cause } = {}) => Object.assign(new Error(message), { code, cause })

/** A rejection handler that puts a library's error into the user's words. */
export const failWith = (message) => (cause) => {
	throw failure(message, { cause })
}
