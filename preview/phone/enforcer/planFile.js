import { cached, parseJson, read, remove, write } from './files'
import { attempt } from './messages'

const KNOWN_VERSIONS = [1, 2]

const isText = (value) => typeof value === 'string'
const isBlock = (block) => [block?.id, block?.selection].every(isText) && Boolean(block.holds)

const isPlan = (plan) =>
	KNOWN_VERSIONS.includes(plan?.version) &&
	[plan.rev, plan.ack, plan.at].every(Number.isInteger) &&
	[plan.blocks, plan.wakeUps].every(Array.isArray) &&
	plan.blocks.every(isBlock) &&
	isText(plan.zone) &&
	Boolean(plan.switches)

/** Reads all but the last member, `app`. Null if the plan is missing, corrupt or of an unknown version. */
export const parsePlan = cached((text) => {
	const end = text.indexOf(',"app":{')
	const plan = parseJson(end < 0 ? text : `${text.slice(0, end)}}`)
	return isPlan(plan) ? plan : null
})

/** As `parsePlan`, but also null for a plan that is cut short within `app`. */
export const parseWholePlan = (text) => parseJson(text) && parsePlan(text)

/** Sets a damaged plan aside first, until Delete all data. No failure of that may stop a key from working. */
export const storePlan = (text, { erasing }) => {
	if (erasing) {
		remove('plan-damaged')
	} else {
		attempt(() => {
			const old = read('plan')
			if (old !== null && parseWholePlan(old) === null) {
				write('plan-damaged', old)
			}
		})
	}
	write('plan', text)
}

export const placesOf = (plan) =>
	Object.fromEntries(plan.blocks.filter(({ place }) => place).map(({ id, place }) => [id, place]))
