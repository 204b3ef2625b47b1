const path = require('node:path')

const ADAPTERS = path.join(__dirname, '..', 'device')
const TWINS = path.join(__dirname, 'device')

/**
 * The twin that stands in for an import, or null if it is not of a device adapter. Files inside `device/` keep their
 * real neighbours, so that the adapters can be tested.
 */
const twinOf = (request, importerFolder) => {
	if (!request.startsWith('.') || importerFolder === ADAPTERS) {
		return null
	}
	const target = path.resolve(importerFolder, request)
	return path.dirname(target) === ADAPTERS ? path.join(TWINS, path.basename(target)) : null
}

module.exports = { twinOf }
