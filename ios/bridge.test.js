import { readFileSync, readdirSync } from 'node:fs'
import { join } from 'node:path'
import { parseSync, traverse } from '@babel/core'

// Nothing checks these three against each other at build time: a mismatch shows only when the method is called.
const read = (path) => readFileSync(join(__dirname, path), 'utf8')
const swift = read('PhysicalBlocker/BlockerModule.swift')
const objectiveC = read('PhysicalBlocker/BlockerModule.m')
const adapters = readdirSync(join(__dirname, '../device'), { recursive: true })
	.filter((file) => /(?<!\.test)\.jsx?$/.test(file))
	.map((file) => read(`../device/${file}`))

const SWIFT_TYPES = {
	'NSString *': 'String',
	RCTPromiseResolveBlock: '@escaping RCTPromiseResolveBlock',
	RCTPromiseRejectBlock: '@escaping RCTPromiseRejectBlock',
}

const declared = [...objectiveC.matchAll(/^RCT_EXTERN_METHOD\((.*)\)$/gm)].map(([, declaration]) => {
	const parts = [...declaration.matchAll(/(\w+):\(([^)]+)\)/g)]
	return { selector: parts.map(([, label]) => `${label}:`).join(''), types: parts.map(([, , type]) => type) }
})

const callsIn = (code) => {
	const calls = []
	traverse(parseSync(code, { configFile: false, parserOpts: { plugins: ['jsx'] } }), {
		CallExpression: ({ node }) => {
			if (node.callee.object?.callee?.name === 'nativeModule') {
				calls.push(`${node.callee.property.name}/${node.arguments.length}`)
			}
		},
	})
	return calls
}

test('JavaScript calls exactly the declared methods, each with its number of arguments', () => {
	const offered = declared.map(({ selector, types }) => `${selector.split(':')[0]}/${types.length - 2}`)

	expect(offered).toContain('wake/1')
	expect(new Set(adapters.flatMap(callsIn))).toEqual(new Set(offered))
})

test('Swift implements exactly the declared selectors, with the same types', () => {
	const implemented = [...swift.matchAll(/@objc\(([\w:]+)\)\s+func \w+\(([^)]*)\)/g)].map(([, selector, list]) => ({
		selector,
		types: list.split(',').map((parameter) => parameter.split(':')[1].trim()),
	}))

	expect(implemented).toEqual(
		declared.map(({ selector, types }) => ({ selector, types: types.map((type) => SWIFT_TYPES[type]) })),
	)
})

test('every method returns a promise', () => {
	expect(new Set(declared.map(({ types }) => types.slice(-2).join()))).toEqual(
		new Set(['RCTPromiseResolveBlock,RCTPromiseRejectBlock']),
	)
})

test('the module and its event have one name everywhere', () => {
	const [, name] = /NativeModules\.(\w+)/.exec(read('../device/nativeModule.js'))
	const [, event] = /addListener\('(\w+)'/.exec(read('../device/enforcer.js'))

	expect(objectiveC).toContain(`RCT_EXTERN_MODULE(${name}, RCTEventEmitter)`)
	expect(swift).toContain(`@objc(${name})\nclass ${name}: RCTEventEmitter {`)
	expect(swift).toContain(`changeEvent = "${event}"`)
})
