import { VisionCamera } from 'react-native-vision-camera'

import { failWith } from './parts/failure'

/** iOS shows its prompt only once; after that this gives the stored answer. */
export const requestCamera = async () => {
	const granted = await VisionCamera.requestCameraPermission().catch(
		failWith('iOS could not ask for the camera. Try again.'),
	)
	return granted ? 'granted' : 'denied'
}

/** Never prompts. A camera that has not been asked for yet is not off. */
export const isCameraOff = () => ['denied', 'restricted'].includes(VisionCamera.cameraPermissionStatus)
