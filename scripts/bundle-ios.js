// Builds the JavaScript with the flags of Xcode's release build (react-native-xcode.sh), and checks the result.
const { execFileSync } = require('node:child_process')
const fs = require('node:fs')
const path = require('node:path')

const { MAX_BYTES, bundleProblems } = require('./bundle-checks')

const HERMESC = { darwin: 'osx-bin/hermesc', linux: 'linux64-bin/hermesc', win32: 'win64-bin/hermesc.exe' }

const root = path.dirname(__dirname)
const out = 'dist/ios'
const source = `${out}/main.js`
const bytecode = `${out}/main.jsbundle`

const inPackage = (name, ...parts) => path.join(path.dirname(require.resolve(`${name}/package.json`)), ...parts)
const run = (program, ...args) => execFileSync(program, args.flat(), { stdio: 'inherit' })

process.chdir(root)
fs.rmSync(out, { recursive: true, force: true })
fs.mkdirSync(out, { recursive: true })

run(
	process.execPath,
	[inPackage('react-native', 'cli.js'), 'bundle', '--entry-file', 'index.js', '--platform', 'ios'],
	['--dev', 'false', '--minify', 'false', '--reset-cache'],
	['--bundle-output', source, '--sourcemap-output', `${source}.map`, '--assets-dest', out],
)
// Xcode leaves the debug tables in the bytecode unless SOURCEMAP_FILE is set, so they count here too.
run(
	inPackage('hermes-compiler', 'hermesc', HERMESC[process.platform]),
	'-emit-binary',
	'-O',
	'-w',
	'-out',
	bytecode,
	source,
)

const bytes = fs.statSync(bytecode).size
const problems = bundleProblems({ root, bytes, map: JSON.parse(fs.readFileSync(`${source}.map`, 'utf8')) })

console.log(`${bytecode}: ${bytes.toLocaleString('en')} bytes (limit ${MAX_BYTES.toLocaleString('en')})`)
for (const problem of problems) console.error(problem)
process.exitCode = problems.length > 0 ? 1 : 0
