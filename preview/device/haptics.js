import { log, state } from '../phone/state'

export const haptic = (kind) => {
	if (state.live.app !== null) {
		log(state.live.haptics, kind)
	}
}
