import Share from 'react-native-share'

import { nativeModule } from './nativeModule'
import { failWith } from './parts/failure'

/** Unescaped, a `#`, `?` or `%` in a name would end or garble the path. */
const fileUrl = (path) => `file://${path.split('/').map(encodeURIComponent).join('/')}`

export const shareFile = async ({ path, type }) => {
	const options = { url: fileUrl(path), type, failOnCancel: false }
	const { success } = await Share.open(options).catch(failWith('The file could not be shared. Try again.'))
	return success
}

export const saveToPhotos = (path) => nativeModule().saveToPhotos(path)
