// Metro's inline requires skip default imports, so these would otherwise load, and start their native side, at launch.
const ON_FIRST_USE = [
	'@notifee/react-native',
	'@react-native-community/datetimepicker',
	'@react-native-community/geolocation',
	'@react-native-community/slider',
	'papaparse',
	'react-native-blob-util',
	'react-native-modal-datetime-picker',
	'react-native-nfc-manager',
	'react-native-qrcode-svg',
	'react-native-quick-crypto',
	'react-native-share',
	'react-native-vision-camera',
]

const loadsOnFirstUse = (specifier) => ON_FIRST_USE.some((name) => `${specifier}/`.startsWith(`${name}/`))

module.exports = {
	presets: [['module:@react-native/babel-preset', { lazyImportExportTransform: loadsOnFirstUse }]],
	plugins: ['react-native-worklets/plugin'],
}
