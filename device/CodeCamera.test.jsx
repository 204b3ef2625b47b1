import { render, screen } from '@testing-library/react-native'

import { requestCamera } from './camera'
import CodeCamera from './CodeCamera'

const mockCamera = { hasTorch: true, ask: jest.fn() }

// The library is Nitro objects all the way down, so it is replaced whole.
jest.mock('react-native-vision-camera', () => {
	const { View } = require('react-native')
	return {
		Camera: (props) => <View testID="camera" {...props} />,
		useCameraDevice: () => mockCamera,
		useObjectOutput: (options) => options,
		VisionCamera: { requestCameraPermission: () => mockCamera.ask() },
	}
})

const show = async (props) => {
	const seen = { codes: [], errors: [] }
	await render(
		<CodeCamera
			active
			onCode={(code) => seen.codes.push(code)}
			onError={(error) => seen.errors.push(error.message)}
			{...props}
		/>,
	)
	return { ...seen, camera: screen.getByTestId('camera').props }
}

test.each([
	[true, ['one', 'two']],
	[false, []],
])('with active %s the readable codes of a frame give %j', async (active, expected) => {
	const { camera, codes } = await show({ active })
	camera.outputs[0].onObjectsScanned([{ value: 'one' }, { value: undefined }, { value: 'two' }])

	expect(camera.outputs[0].types).toEqual(['qr'])
	expect(codes).toEqual(expected)
})

test.each([
	[true, true, 'on'],
	[true, false, 'off'],
	[false, true, 'off'],
])('with active %s and a torch %s, asking for light gives %s', async (active, hasTorch, mode) => {
	mockCamera.hasTorch = hasTorch

	expect((await show({ active, torch: true })).camera.torchMode).toBe(mode)
})

test('reports a failure and a lasting interruption, but not going to the background', async () => {
	const { camera, errors } = await show()
	camera.onError(new Error('CameraSession.configure(...): No back camera'))
	camera.onInterruptionStarted('video-device-not-available-in-background')
	camera.onInterruptionStarted('video-device-not-available-with-multiple-foreground-apps')

	expect(errors).toEqual([expect.stringMatching(/could not start/), expect.stringMatching(/Split View/)])
})

test.each([
	[true, 'granted'],
	[false, 'denied'],
])('the answer %s is %s', async (answer, expected) => {
	mockCamera.ask.mockResolvedValue(answer)

	expect(await requestCamera()).toBe(expected)
})
