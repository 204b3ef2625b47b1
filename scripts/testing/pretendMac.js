const { spawnSync } = require('node:child_process')
const fs = require('node:fs')
const os = require('node:os')
const path = require('node:path')

const ROOT = path.join(__dirname, '../..')
const COPIED = ['package.json', 'Gemfile', 'scripts/run-ios.js', 'ios/Podfile', 'ios/PhysicalBlocker.xcodeproj']
const WORKSPACE = '<Workspace><FileRef location="group:PhysicalBlocker.xcodeproj"></FileRef></Workspace>'

/** The least that each of a Mac's programs must answer. React Native's own command line runs for real above them. */
const programsIn = (folder, devices) => ({
	bundle: `[ "$*" != 'exec pod install' ] || {
		mkdir -p Pods PhysicalBlocker.xcworkspace
		echo '${WORKSPACE}' > PhysicalBlocker.xcworkspace/contents.xcworkspacedata
	}`,
	xcrun: `case $1 in
		xcdevice) echo '${JSON.stringify(devices)}' ;;
		simctl) echo '{"devices":{"iOS 26.4":[{"name":"iPhone 17","udid":"0000-SIM","isAvailable":true}]}}' ;;
	esac`,
	xcodebuild: `case "$*" in
		*-list*) echo '{"project":{"configurations":["Debug","Release"],"schemes":["PhysicalBlocker"]}}' ;;
		*-showBuildSettings*) echo '[{"target":"PhysicalBlocker","buildSettings":{"WRAPPER_EXTENSION":"app",
			"TARGET_BUILD_DIR":"${folder}","EXECUTABLE_FOLDER_PATH":"Built.app","FULL_PRODUCT_NAME":"Built.app"}}]' ;;
		*) echo 'export PLATFORM_NAME=iphoneos' ;;
	esac`,
	PlistBuddy: 'echo org.owner.blocker',
})

// React Native calls PlistBuddy by its full path.
const preloadFor = (platform) => `
	if (process.argv[1].endsWith('run-ios.js')) Object.defineProperty(process, 'platform', { value: '${platform}' })
	const processes = require('node:child_process')
	const { execFileSync } = processes
	processes.execFileSync = (file, ...rest) => execFileSync(file.replace('/usr/libexec/', ''), ...rest)`

/**
 * Runs `npm run ios`'s script in a copy of the project. Gives its `status`, its `output`, and the `calls` that reached
 * the Mac's programs. A call that contains `failing` fails.
 */
const runOnPretendMac = ({ settings, devices, platform = 'darwin', failing = 'nothing', args = [] }) => {
	const folder = fs.realpathSync(fs.mkdtempSync(path.join(os.tmpdir(), 'run-ios-')))
	const at = (name) => path.join(folder, name)
	try {
		for (const name of COPIED) fs.cpSync(path.join(ROOT, name), at(name), { recursive: true })
		fs.symlinkSync(path.join(ROOT, 'node_modules'), at('node_modules'))
		fs.writeFileSync(at('ios/App.xcconfig'), settings)
		fs.writeFileSync(at('preload.js'), preloadFor(platform))
		fs.writeFileSync(at('calls'), '')
		fs.mkdirSync(at('bin'))
		for (const [name, body] of Object.entries(programsIn(folder, devices))) {
			const log = `echo "${name} $*" >> '${at('calls')}'\ncase "${name} $*" in *'${failing}'*) exit 1 ;; esac`
			fs.writeFileSync(at(`bin/${name}`), `#!/bin/sh\n${log}\n${body}\n`, { mode: 0o755 })
		}
		const { status, stdout, stderr } = spawnSync(process.execPath, [at('scripts/run-ios.js'), ...args], {
			encoding: 'utf8',
			env: { HOME: folder, PATH: `${at('bin')}:/usr/bin:/bin`, NODE_OPTIONS: `--require "${at('preload.js')}"` },
		})
		const calls = fs.readFileSync(at('calls'), 'utf8').replaceAll(folder, '').split('\n').filter(Boolean)
		return { status, output: stdout + stderr, calls }
	} finally {
		fs.rmSync(folder, { recursive: true })
	}
}

module.exports = { runOnPretendMac }
