// Unlike a store from `createAsyncStorage`, the default one keeps itself out of iCloud backups.
import AsyncStorage from '@react-native-async-storage/async-storage'

import { guardStorage } from './parts/guardStorage'

export default guardStorage(AsyncStorage)
