import { NativeModules } from 'react-native'

/** The app's own Swift module. Looked up at each use, so that a build without it can still start and say so. */
export const nativeModule = () => {
	if (!NativeModules.BlockerModule) {
		throw new Error('This build has no Screen Time module, so it cannot block anything. Install the app again.')
	}
	return NativeModules.BlockerModule
}
