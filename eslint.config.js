const reactNative = require('@react-native/eslint-config/flat')

module.exports = [
	{ ignores: ['dist/**', 'coverage/**', 'ios/Pods/**', '**/.build/**', 'vendor/**'] },
	...reactNative,
	// The shared config's Flow plugin crashes on ESLint 9, and there is no Flow here.
	{ files: ['**/*.js'], rules: { 'ft-flow/define-flow-type': 'off', 'ft-flow/use-flow-type': 'off' } },
	{ files: ['**/*.test.jsx'], languageOptions: { globals: require('globals').jest } },
]
