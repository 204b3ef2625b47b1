/** Wraps an async handler so that one call runs at a time, and of those that arrive meanwhile only the last follows. */
export const latestOnly = (handle) => {
	let running = false
	let waiting = null
	return async (value) => {
		waiting = value
		if (running) return
		running = true
		try {
			while (waiting) {
				const next = waiting
				waiting = null
				await handle(next)
			}
		} finally {
			running = false
		}
	}
}
