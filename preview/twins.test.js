import fs from 'node:fs'
import path from 'node:path'

import { parseSync } from '@babel/core'

const ADAPTERS = path.join(__dirname, '..', 'device')
const TWINS = path.join(__dirname, 'device')

const exportsOf = (filename) => {
	const options = { filename, configFile: false, parserOpts: { plugins: ['jsx'] } }
	const namesIn = ({ type, declaration, specifiers }) => {
		if (type !== 'ExportNamedDeclaration') {
			return type === 'ExportDefaultDeclaration' ? 'default' : []
		}
		const ids = declaration ? (declaration.declarations ?? [declaration]).map(({ id }) => id) : []
		return [...ids, ...specifiers.map(({ exported }) => exported)].map(({ name }) => name)
	}
	return parseSync(fs.readFileSync(filename, 'utf8'), options).program.body.flatMap(namesIn).sort()
}

test.each(fs.readdirSync(TWINS))('the twin %s has the exports of its adapter', (twin) => {
	const adapter = path.join(ADAPTERS, twin.replace('.web', ''))
	expect(exportsOf(path.join(TWINS, twin))).toEqual(exportsOf(adapter))
})
