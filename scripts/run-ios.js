// Builds the app in Release and installs it on the connected iPhone or iPad. Arguments go on to `react-native run-ios`.
const { spawnSync } = require('node:child_process')
const fs = require('node:fs')
const path = require('node:path')

const SETTINGS = 'ios/App.xcconfig'
const WORKSPACE = 'ios/PhysicalBlocker.xcworkspace'
// Without these, xcodebuild may not make the three targets' profiles or add the phone to them.
const PROVISIONING = '-allowProvisioningUpdates -allowProvisioningDeviceRegistration'
// React Native installs with devicectl, which reaches no older device.
const OLDEST_IOS = 17

const stop = (...lines) => {
	console.error(`\n${lines.join('\n')}\n`)
	process.exit(1)
}

/** Runs a program in view, and stops with `advice` if it is missing or fails. */
const run = ([program, ...args], advice, options) => {
	const { status, stdout } = spawnSync(program, args, { stdio: 'inherit', encoding: 'utf8', ...options })
	return status === 0 ? stdout : stop(advice)
}

const outputOf = (command, advice) => run(command, advice, { stdio: ['ignore', 'pipe', 'inherit'] })

const requireMac = () => {
	if (process.platform !== 'darwin') {
		stop(
			'Putting the app on an iPhone needs a Mac with Xcode.',
			'Without one, `npm run preview` runs it in a browser, and the GitHub workflow compiles it: see docs/ios.md.',
		)
	}
}

const requireOwnIds = () => {
	const text = fs.readFileSync(SETTINGS, 'utf8').replace(/\/\/.*/g, '')
	const valueOf = (name) => text.match(new RegExp(`^\\s*${name}[ \\t]*=(.*)`, 'm'))?.[1].trim() ?? ''
	const problems = [
		!/^(?!com\.example\.)[a-z\d-]+(\.[a-z\d-]+)+$/i.test(valueOf('APP_BUNDLE_ID')) &&
			'- APP_BUNDLE_ID to an id of your own, such as com.yourname.physicalblocker, without quotes',
		!/^[A-Z\d]{10}$/.test(valueOf('DEVELOPMENT_TEAM')) &&
			'- DEVELOPMENT_TEAM to your 10-character Team ID, from Membership at developer.apple.com/account',
	].filter(Boolean)
	if (problems.length > 0) stop(`The app cannot be signed yet. In ${SETTINGS}, set:`, ...problems)
}

/** React Native reports success when it finds no device, so this looks first, in the same list. */
const findDevice = () => {
	const list = outputOf(
		['xcrun', 'xcdevice', 'list'],
		'Xcode was not found. Install it, open it once, and run: sudo xcode-select --switch /Applications/Xcode.app',
	)
	const devices = JSON.parse(list).filter(({ platform }) => platform === 'com.apple.platform.iphoneos')
	return (
		devices.find(({ available }) => available) ??
		stop(
			'No iPhone or iPad is ready. Connect one, unlock it, trust this Mac, and turn on Developer Mode in',
			'Settings > Privacy & Security. A simulator will not do: it has no Screen Time.',
			...devices.filter(({ error }) => error).map(({ name, error }) => `${name}: ${error.description}`),
		)
	)
}

const installPods = () => {
	run(['bundle', 'install'], 'The Ruby gems could not be installed. Install Ruby 3 with Bundler, then try again.')
	// CocoaPods fails in a terminal that is not set to UTF-8.
	const options = { cwd: 'ios', env: { ...process.env, LANG: 'en_US.UTF-8' } }
	run(['bundle', 'exec', 'pod', 'install'], 'The pods could not be installed. The reason is above.', options)
}

const buildFor = ({ name, identifier, operatingSystemVersion }) => {
	if (parseInt(operatingSystemVersion, 10) < OLDEST_IOS) {
		stop(`${name} is older than iOS ${OLDEST_IOS}, so only Xcode can install on it. Open ${WORKSPACE} and press Run.`)
	}
	const flags = ['--device', identifier, '--mode', 'Release', '--no-packager', '--extra-params', PROVISIONING]
	run(
		[process.execPath, 'node_modules/react-native/cli.js', 'run-ios', ...flags, ...process.argv.slice(2)],
		`The build failed. If signing is the reason, add your Apple account in Xcode's Settings, and open ${WORKSPACE} once.`,
	)
}

process.chdir(path.dirname(__dirname))
requireMac()
requireOwnIds()
if (!fs.existsSync('node_modules/react-native')) stop('Run `npm ci` first.')
const device = findDevice()
installPods()
buildFor(device)
