const path = require('node:path')

const { transformSync } = require('@babel/core')

/** Compiles a module with the app's Babel config, runs it, and gives what it required before and after a first use. */
const loadsOf = (library) => {
	const source = `import whole, { part } from '${library}'\nexport const use = () => [whole, part]`
	const { code } = transformSync(source, { filename: path.join(__dirname, '../screens/Sample.js') })
	const required = []
	const sample = {}
	const load = (name) => {
		if (name.startsWith('@babel/runtime')) return require(name)
		required.push(name)
		return {}
	}
	require('node:vm').runInNewContext(code, { require: load, exports: sample })
	const atLaunch = [...required]
	sample.use()
	return [atLaunch, required]
}

test.each([
	'papaparse',
	'react-native-blob-util/fs',
	'react-native-nfc-manager',
	'react-native-qrcode-svg',
	'react-native-quick-crypto/src/hash',
	'react-native-share',
	'react-native-vision-camera',
])('%s loads on first use', (library) => {
	expect(loadsOf(library)).toEqual([[], [library]])
})

test('other libraries load in the order they are imported', () => {
	expect(loadsOf('react-native-gesture-handler')[0]).toEqual(['react-native-gesture-handler'])
})
