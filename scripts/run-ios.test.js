const { runOnPretendMac } = require('./testing/pretendMac')

const OWN_IDS = 'APP_BUNDLE_ID = org.owner.blocker // mine\nDEVELOPMENT_TEAM = AB12CD34EF\n'
const PHONE = {
	name: 'My iPhone',
	identifier: '0000-PHONE',
	platform: 'com.apple.platform.iphoneos',
	operatingSystemVersion: '26.4 (23E244)',
	simulator: false,
	available: true,
}
const SIMULATOR = { ...PHONE, identifier: '0000-SIM', platform: 'com.apple.platform.iphonesimulator', simulator: true }
const MAC = { ...PHONE, identifier: '0000-MAC', platform: 'com.apple.platform.macosx' }
const LOCKED = { ...PHONE, identifier: '0000-LOCKED', available: false, error: { description: 'It is locked.' } }

const run = (options) => runOnPretendMac({ settings: OWN_IDS, devices: [SIMULATOR, MAC, LOCKED, PHONE], ...options })

const builds = (calls) => calls.filter((call) => call.includes('-destination'))

test('is what `npm run ios` runs', () => {
	expect(require('../package.json').scripts.ios).toBe('node scripts/run-ios.js')
})

test('installs gems and pods, builds Release for the phone with provisioning allowed, and launches it', () => {
	const { status, calls } = run()

	expect(calls.filter((call) => /^bundle|-destination|devicectl/.test(call))).toEqual([
		'bundle install',
		'bundle exec pod install',
		'xcodebuild -workspace PhysicalBlocker.xcworkspace -configuration Release -scheme PhysicalBlocker ' +
			'-destination id=0000-PHONE -allowProvisioningUpdates -allowProvisioningDeviceRegistration',
		'xcrun devicectl device install app --device 0000-PHONE /Built.app',
		'xcrun devicectl device process launch --device 0000-PHONE org.owner.blocker',
	])
	expect(status).toBe(0)
})

test('another device and mode can be asked for', () => {
	const devices = [PHONE, { ...PHONE, name: 'My iPad', identifier: '0000-PAD' }]
	const { calls } = run({ devices, args: ['--device', 'My iPad', '--mode', 'Debug'] })

	expect(builds(calls)).toEqual([expect.stringMatching(/-configuration Debug .* id=0000-PAD -allow/)])
})

test.each([
	['no Mac', { platform: 'linux' }, /needs a Mac[^]*npm run preview/],
	[
		'the placeholder ids',
		{ settings: 'APP_BUNDLE_ID = com.example.physicalblocker\nDEVELOPMENT_TEAM =\nAPP_GROUP = x' },
		/App.xcconfig[^]*APP_BUNDLE_ID[^]*DEVELOPMENT_TEAM/,
	],
	['a team’s name for its id', { settings: OWN_IDS.replace('AB12CD34EF', 'My Team') }, /set:\n- DEVELOPMENT_TEAM/],
	['no Xcode', { failing: 'xcdevice' }, /Xcode was not found/],
	['only a simulator and a locked phone', { devices: [SIMULATOR, MAC, LOCKED] }, /No iPhone[^]*It is locked/],
])('with %s it says what to do, and installs nothing', (_, options, advice) => {
	const { status, output, calls } = run(options)

	expect(output).toMatch(advice)
	expect(calls.filter((call) => call !== 'xcrun xcdevice list')).toEqual([])
	expect(status).toBe(1)
})

test.each([
	['the gems fail', { failing: 'bundle install' }, /Install Ruby/, 0],
	['the pods fail', { failing: 'pod install' }, /pods could not be installed/, 0],
	['the phone has iOS 16', { devices: [{ ...PHONE, operatingSystemVersion: '16.7.2' }] }, /press Run/, 0],
	['the build fails', { failing: '-destination' }, /The build failed/, 1],
])('when %s it stops with advice', (_, options, advice, built) => {
	const { status, output, calls } = run(options)

	expect(output).toMatch(advice)
	expect(builds(calls)).toHaveLength(built)
	expect(calls.join()).not.toContain('devicectl')
	expect(status).toBe(1)
})
