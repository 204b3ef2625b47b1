// Writes the cases on which ios/Enforcer's ConformanceTests must agree with the JavaScript step.
// Usage: [SEED=n] node scripts/conformance/write.mjs <folder>
import { mkdirSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { runnerImport } from 'vite'

const folder = process.argv[2]
const seed = Number(process.env.SEED ?? 1)

// The rules import each other without file extensions, which Node alone cannot follow.
const { module } = await runnerImport(fileURLToPath(new URL('suites.js', import.meta.url)))

mkdirSync(folder, { recursive: true })
for (const [name, cases] of Object.entries(module.suites(seed))) {
	writeFileSync(join(folder, `${name}.jsonl`), cases.map((item) => JSON.stringify(item)).join('\n'))
}
console.log(`Wrote the conformance cases of seed ${seed}.`)
