const fs = require('node:fs')
const path = require('node:path')

const root = path.dirname(__dirname)

// What never ships, and what other people wrote.
const SKIPPED =
	/^(\..*|bench|build|coverage|dist|e2e|node_modules|playwright-report|Pods|preview|scripts|test-results|testing|vendor)$/

const JAVASCRIPT =
	/\bfetch\s*\(|\b(XMLHttpRequest|WebSocket|EventSource|sendBeacon|WebView|SvgUri|SvgFromUri)\b|\buri:\s*['"`]http/
const NATIVE = new RegExp(
	[
		'(NS)?URL(Session|Request|Connection)',
		'import\\s+<?(Network|NetworkExtension|CFNetwork|FoundationNetworking|WebKit|SafariServices|CloudKit|MapKit)\\b',
		'\\b(NW(Connection|Listener|Browser)|WKWebView|CLGeocoder|CFSocket|CFStream|NSUbiquitous)',
		'\\b(socket|getaddrinfo)\\(',
		'URL\\(string:\\s*"http',
	].join('|'),
)
const WAY_IN = /CFBundleURLTypes|CFBundleDocumentTypes|associated-domains|aps-environment|developer\.icloud/

const filesUnder = (folder) =>
	fs.readdirSync(path.join(root, folder), { withFileTypes: true }).flatMap((entry) => {
		if (SKIPPED.test(entry.name)) return []
		const file = path.join(folder, entry.name)
		return entry.isDirectory() ? filesUnder(file) : [file]
	})

const shipped = filesUnder('.').filter((file) => !/\.(test|config)\./.test(file))

describe.each([
	['a network API in the JavaScript', /\.jsx?$/, JAVASCRIPT, ["await fetch('/')", 'new XMLHttpRequest()']],
	[
		'a network API in the native code',
		/\.(swift|mm?|h)$/,
		NATIVE,
		['URLSession.shared', 'import Network', 'WKWebView()'],
	],
	[
		'a link, document or cloud entry in the plists',
		/\.(plist|entitlements|pbxproj)$/,
		WAY_IN,
		['<key>CFBundleURLTypes</key>', 'com.apple.developer.associated-domains'],
	],
])('%s', (_, kind, forbidden, samples) => {
	test.each(samples)('would be noticed: %s', (sample) => {
		expect(sample).toMatch(forbidden)
	})

	test('is nowhere', () => {
		const files = shipped.filter((file) => kind.test(file))
		const found = files.flatMap((file) => {
			const match = fs.readFileSync(path.join(root, file), 'utf8').match(forbidden)
			return match ? [`${file}: ${match[0]}`] : []
		})

		expect(files).not.toEqual([])
		expect(found).toEqual([])
	})
})
