// Metro's inline requires skip default imports, so these would otherwise load, and start their native side, at launch.
const ON_FIRST_USE = [
	'@notifee/react-native',
	'@react-native-community/datetimepicker',
	'@react-native-community/geolocation',
	'@react-native-community/slider',
	'papaparse',
	'react-native-blob-util/fs',
	'react-native-haptic-feedback',
	'react-native-keychain',
	'react-native-modal-datetime-picker',
	'react-native-nfc-manager',
	'react-native-qrcode-svg',
	'react-native-quick-crypto/src/hash',
	'react-native-quick-crypto/src/random',
	'react-native-share',
	'react-native-vision-camera',
]

module.exports = {
	presets: [['module:@react-native/babel-preset', { lazyImportExportTransform: ON_FIRST_USE }]],
	plugins: ['react-native-worklets/plugin'],
}
