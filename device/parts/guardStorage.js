import { failure } from './failure'

const MARKER = 'flush'
const MUST_RESTART = 'Storage could not be read. Close the app fully, then open it again.'

/**
 * AsyncStorage keeps its list of keys in memory, and lets that list differ from the disk in two ways. A key whose file
 * cannot be read is struck off, which the next write would make permanent. And a write that failed stays on the list,
 * so repeating it can report success and store nothing.
 */
export const guardStorage = (library) => {
	let last = Promise.resolve()
	let hasDroppedKey = false
	let isListUnsaved = false

	// One call at a time, so that no write is already on its way when a read fails.
	const inTurn = (work) => {
		const turn = () => (hasDroppedKey ? Promise.reject(failure(MUST_RESTART)) : work())
		last = last.then(turn, turn)
		return last
	}

	const reading = (method) => (keys) =>
		inTurn(async () => {
			try {
				return await library[method](keys)
			} catch (cause) {
				// If the list itself can be read, it was one key's file that failed.
				const [list] = await Promise.allSettled([library.getAllKeys()])
				hasDroppedKey = list.status === 'fulfilled'
				throw failure(hasDroppedKey ? MUST_RESTART : 'Storage could not be read. Try again in a moment.', { cause })
			}
		})

	const writing =
		(method) =>
		(...args) =>
			inTurn(async () => {
				try {
					await library[method](...args)
					if (isListUnsaved) {
						await library.setItem(MARKER, '')
						await library.removeItem(MARKER)
						isListUnsaved = false
					}
				} catch (cause) {
					isListUnsaved = true
					throw failure('Storage could not be written. Check that there is free space.', { cause })
				}
			})

	return {
		getItem: reading('getItem'),
		getMany: reading('getMany'),
		getAllKeys: reading('getAllKeys'),
		setItem: writing('setItem'),
		setMany: writing('setMany'),
		removeItem: writing('removeItem'),
		removeMany: writing('removeMany'),
	}
}
