import { failure, state } from './state'

// The enforcer's two files. Both are kept as text, so that a test can damage them.

/** Parsing is remembered for the latest text, as most wake-ups find the file unchanged. */
const parserOf = (isValid) => {
	let last = { text: null, value: null }
	const parse = (text) => {
		try {
			const value = JSON.parse(text)
			return isValid(value) ? value : null
		} catch {
			return null
		}
	}
	return (text) => {
		if (text !== last.text) {
			last = { text, value: parse(text) }
		}
		return last.value
	}
}

export const parsePlan = parserOf(
	(plan) =>
		[1, 2].includes(plan.version) &&
		[plan.rev, plan.ack, plan.at].every(Number.isFinite) &&
		[plan.blocks, plan.wakeUps].every(Array.isArray) &&
		typeof plan.zone === 'string' &&
		Boolean(plan.switches),
)

const parseMemory = parserOf((memory) => Array.isArray(memory.journal) && Boolean(memory.holds))

export const isProtectedDataAvailable = () => !state.live.faults.beforeFirstUnlock

const canReadPlan = () => isProtectedDataAvailable() && !state.live.faults.planReads

export const canReadMemory = () => isProtectedDataAvailable() && !state.live.faults.memoryReads

export const readPlanText = () => {
	if (!canReadPlan()) {
		throw failure('The plan cannot be read just now.')
	}
	return state.disk.appGroup.plan
}

/** Null if the plan is missing, unreadable, corrupt or of a newer version. */
export const loadPlan = () => (canReadPlan() ? parsePlan(state.disk.appGroup.plan) : null)

export const loadMemory = () => (canReadMemory() ? parseMemory(state.disk.appGroup.memory) : null)

export const storeMemory = (memory) => {
	state.disk.appGroup.memory = JSON.stringify(memory)
}
