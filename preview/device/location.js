import { locationAccessChanged } from '../phone/lifecycle'
import { prompt } from '../phone/permissions'
import { call } from '../phone/process'
import { soon } from '../phone/settle'
import { state } from '../phone/state'

export { watchFixes } from '../phone/location'

export const requestLocationAccess = () =>
	call(async () => {
		const before = state.disk.permissions.location
		const answer = await prompt('location')
		if (answer !== before) {
			soon(locationAccessChanged)
		}
		return answer
	})
