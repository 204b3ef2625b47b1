import { prompt } from '../phone/permissions'
import { call, emit } from '../phone/process'
import { soon } from '../phone/settle'
import { state } from '../phone/state'

export { watchFixes } from '../phone/location'

export const requestLocationAccess = () =>
	call(() => {
		if (state.disk.permissions.location === 'notAsked') {
			soon(() => emit('enforcer'))
		}
		return prompt('location')
	})
