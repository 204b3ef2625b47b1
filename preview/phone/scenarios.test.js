import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'

import { expectScenarioToHold } from './testing/scenario'

// The Swift package runs the same files.
const FOLDER = join(__dirname, '../../ios/Enforcer/Scenarios')

describe.each(readdirSync(FOLDER))('%s', (file) => {
	const scenarios = JSON.parse(readFileSync(join(FOLDER, file), 'utf8'))
	test.each(scenarios.map((scenario) => [scenario.name, scenario]))('%s', (_, scenario) =>
		expectScenarioToHold(scenario),
	)
})
