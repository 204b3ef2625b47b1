import { call, listen } from '../phone/process'
import { state } from '../phone/state'

export const isForeground = () => state.live.app?.foreground ?? false

export const onForegroundChange = (listener) => listen('foreground', (foreground) => listener(foreground))

export const openSettings = () =>
	call(() => {
		state.live.counts.settingsOpened += 1
	})
