import Geolocation from '@react-native-community/geolocation'

import { nativeModule } from './nativeModule'
import { failure } from './parts/failure'

// The library numbers its watches by their count, so overlapping ones can share an id and never stop. All share one.
const watchers = new Set()
let watchId

const passFix = ({ coords, timestamp }) => {
	const fix = {
		lat: coords.latitude,
		lng: coords.longitude,
		accuracy: coords.accuracy,
		at: Math.floor(timestamp / 1000),
	}
	for (const { onFix } of [...watchers]) onFix(fix)
}

const passError = (cause) => {
	// "No position yet": iOS keeps trying, and a fix follows. The same code also means "restricted".
	if (cause.message.startsWith('Unable to retrieve location')) return
	const error = failure('Location access is off. Turn it on in Settings.', { code: 'denied', cause })
	for (const { onError } of [...watchers]) onError(error)
}

export const requestLocationAccess = () => nativeModule().requestLocationAccess()

export const watchFixes = (onFix, onError) => {
	if (watchers.size === 0) {
		// Left to itself the library asks for Always at once, which iOS grants only provisionally.
		Geolocation.setRNConfiguration({ skipPermissionRequests: true, enableBackgroundLocationUpdates: false })
		watchId = Geolocation.watchPosition(passFix, passError, { enableHighAccuracy: true, distanceFilter: 0 })
	}
	const watcher = { onFix, onError }
	watchers.add(watcher)
	return () => {
		if (watchers.delete(watcher) && watchers.size === 0) Geolocation.clearWatch(watchId)
	}
}
