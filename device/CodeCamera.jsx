import { useEffect, useRef, useState } from 'react'
import { Camera, useCameraDevice, useObjectOutput } from 'react-native-vision-camera'

import { setTimer } from './clock'
import { failure } from './parts/failure'

// A new array would rebuild the output at each render. UPC-A has no type: it arrives as EAN-13 with a leading 0.
const TYPES = ['qr', 'ean-13', 'ean-8', 'upc-e']

// These leave a frozen picture and raise no error. The others end by themselves or do not touch video.
const INTERRUPTIONS = {
	'video-device-not-available-with-multiple-foreground-apps':
		'The camera needs the whole screen. Leave Split View or Stage Manager, then try again.',
	'video-device-in-use-by-another-client': 'Another app is using the camera. Close it, then try again.',
	'video-device-not-available-due-to-system-pressure': 'The camera is off until this device has cooled down.',
}

/** A barcode that is held still can be missed for several frames, so an empty frame does not mean that it has gone. */
const GONE_SECONDS = 1

/**
 * Mount it only once permission is granted: Vision Camera sets itself up at once, active or not, and fails without.
 * `onCode(text)` comes for each frame that holds a code, and `onGone(text)` once that code has left the view.
 */
const CodeCamera = ({ torch, onCode, onGone, onError, style }) => {
	// Lighting a torch that is not there, as on most iPads, is reported as a camera error.
	const hasTorch = useCameraDevice('back')?.hasTorch

	const mounted = useRef(false)
	const [goneTimers] = useState(() => new Map())
	useEffect(() => {
		mounted.current = true
		return () => {
			mounted.current = false
			goneTimers.forEach((cancel) => cancel())
		}
	}, [goneTimers])
	const see = (text) => {
		goneTimers.get(text)?.()
		goneTimers.set(
			text,
			setTimer(GONE_SECONDS, () => onGone(text)),
		)
		onCode(text)
	}
	const output = useObjectOutput({
		types: TYPES,
		onObjectsScanned: (codes) => {
			// Frames already on their way still arrive after the camera is told to stop.
			if (!mounted.current) return
			for (const { value } of codes) if (value) see(value)
		},
	})

	return (
		<Camera
			device="back"
			isActive
			outputs={[output]}
			torchMode={torch && hasTorch ? 'on' : 'off'}
			orientationSource="interface"
			resizeMode="cover"
			onError={(cause) => onError(failure('The camera could not start. Try again.', { cause }))}
			onInterruptionStarted={(reason) => INTERRUPTIONS[reason] && onError(failure(INTERRUPTIONS[reason]))}
			style={style}
		/>
	)
}

export default CodeCamera
