import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { parse as parseProject } from '@bacons/xcode/json'
import { parse as parsePlist } from 'plist'

export const IOS = join(__dirname, '..')

export const readText = (path) => readFileSync(join(IOS, path), 'utf8')
export const readPlist = (path) => parsePlist(readText(path))

export const { objects, rootObject } = parseProject(readText('PhysicalBlocker.xcodeproj/project.pbxproj'))
export const project = objects[rootObject]

/** A file's path from `ios/`, through the groups that hold it. */
export const pathOf = (id) => {
	const parent = Object.keys(objects).find((key) => objects[key].children?.includes(id))
	return join(parent ? pathOf(parent) : '', objects[id].path ?? '')
}

export const sharedSettings = Object.fromEntries(
	[...readText('App.xcconfig').matchAll(/^(\w+) = ?(.*)$/gm)].map(([, name, value]) => [name, value]),
)

export const configurationsOf = (owner) =>
	objects[owner.buildConfigurationList].buildConfigurations.map((id) => objects[id])

export const targetId = (name) => project.targets.find((id) => objects[id].name === name)
export const targetNamed = (name) => objects[targetId(name)]

export const phaseOf = (name, kind) =>
	targetNamed(name)
		.buildPhases.map((id) => objects[id])
		.find(({ isa }) => isa === `PBX${kind}BuildPhase`)

/** The sorted paths, or package names, in one of a target's build phases. */
export const filesOf = (name, kind) =>
	phaseOf(name, kind)
		.files.map((id) => objects[id])
		.map(({ fileRef, productRef }) => (fileRef ? pathOf(fileRef) : objects[productRef].productName))
		.sort()
