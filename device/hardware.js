import { isTablet } from 'react-native-device-info'

/** Every iPhone that runs iOS 16 reads tags, and no iPad does, so the NFC library need not be loaded to ask. */
export const canReadTags = () => !isTablet()
