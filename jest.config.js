module.exports = {
	preset: '@react-native/jest-preset',
	resolver: 'react-native-reanimated/jest/resolver.js',
	transform: { '\\.[cm]?[jt]sx?$': 'babel-jest' },
	transformIgnorePatterns: [
		'node_modules/(?!(@?react-native[^/]*|@react-navigation|@shopify|sonner-native|immer|react-redux|@reduxjs|standard-navigation)/)',
	],
	testPathIgnorePatterns: ['/node_modules/', '/e2e/', '/dist/'],
}
