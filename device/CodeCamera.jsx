import { useEffect, useRef } from 'react'
import { Camera, useCameraDevice, useObjectOutput } from 'react-native-vision-camera'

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

/** Mount it only once permission is granted: Vision Camera sets itself up at once, active or not, and fails without. */
const CodeCamera = ({ torch, onCode, onError, style }) => {
	// Lighting a torch that is not there, as on most iPads, is reported as a camera error.
	const hasTorch = useCameraDevice('back')?.hasTorch

	const mounted = useRef(false)
	useEffect(() => {
		mounted.current = true
		return () => {
			mounted.current = false
		}
	}, [])

	const output = useObjectOutput({
		types: TYPES,
		onObjectsScanned: (codes) => {
			// Frames already on their way still arrive after the camera is told to stop.
			if (!mounted.current) return
			for (const { value } of codes) if (value) onCode(value)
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
