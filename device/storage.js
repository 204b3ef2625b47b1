// Unlike a store from `createAsyncStorage`, the default one keeps itself out of iCloud backups.
export { default } from '@react-native-async-storage/async-storage'
