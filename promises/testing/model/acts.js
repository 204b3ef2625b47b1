import { neverEnds, windowAt, windowsBetween } from './calendar'
import {
	emergenciesLeft,
	hold,
	INSIDE,
	isBlocking,
	isSpent,
	isTrusted,
	newModel,
	NO_HOLDS,
	payEmergency,
	release,
	schedulesOf,
	startHolds,
} from './world'

// Each act of the user gives `refuse`, the grounds on which it must be turned down, and `apply`, what it does otherwise.
// `free` marks an act that weakens nothing and may go either way.

const blockIn = (model, id) => model.blocks.find((block) => block.id === id)

export const blockNow = (model, id) => {
	const block = blockIn(model, id)
	return {
		refuse: { voidApps: !block.apps },
		free: isBlocking(block),
		apply: () => isBlocking(block) || hold(model, block, { manual: true }, 'MANUAL'),
	}
}

export const unlock = (model, id, scan) => {
	const block = blockIn(model, id)
	return {
		refuse: { wrongKey: isBlocking(block) && scan !== block.key },
		free: !isBlocking(block),
		apply: () => isBlocking(block) && release(model, block, 'KEY'),
	}
}

export const unlockInEmergency = (model, id, typed) => {
	const block = blockIn(model, id)
	const on = isBlocking(block)
	return {
		refuse: { wrongWord: on && typed.trim() !== 'UNLOCK', noneLeft: on && emergenciesLeft(model) === 0 },
		free: !on,
		apply: () => {
			if (on) {
				payEmergency(model)
				release(model, block, 'EMERGENCY')
			}
		},
	}
}

export const proveKey = (model, id, scan) => ({
	refuse: { wrongProof: scan !== blockIn(model, id).key },
	apply: () => (model.proof = id),
})

export const makeCode = (model, id) => {
	const block = blockIn(model, id)
	return { refuse: { newCode: block && isBlocking(block) && model.proof !== id } }
}

export const showCode = (model, id) => ({ refuse: { showCode: isBlocking(blockIn(model, id)) } })

/** `edit` has an `id`, a `name` and a `method`, and whichever of `apps`, `key` and `place` are given anew. */
export const saveBlock = (model, edit) => {
	const old = blockIn(model, edit.id)
	const on = old && isBlocking(old)
	const newMethod = edit.method !== old?.method
	const samePlace = edit.place && ['lat', 'lng', 'radius'].every((part) => edit.place[part] === old?.place?.[part])
	return {
		refuse: {
			changeApps: on && edit.apps && String(edit.apps) !== String(old.apps),
			changeMethod: on && newMethod,
			changePlace: on && edit.place && !samePlace,
			changeKey: on && edit.key && edit.key !== old.key && model.proof !== edit.id,
			unconfirmed: edit.botched || (newMethod && !edit.key && !edit.place),
			poorPlace: edit.place && !(model.location === 'always' && isTrusted(edit.place)),
			voidApps: !(edit.apps ?? old.apps),
		},
		free: on && (samePlace || (edit.key && edit.key === old.key)),
		apply: () => {
			const block = old ?? { ...NO_HOLDS, ...INSIDE }
			const unkeyed = (newMethod || (edit.place && !on)) && { key: null, place: null, ...INSIDE }
			Object.assign(block, unkeyed, edit)
			model.blocks = old ? model.blocks : [...model.blocks, block]
			model.proof = null
			startHolds(model)
		},
	}
}

export const deleteBlock = (model, id) => ({
	refuse: { deleteBlock: isBlocking(blockIn(model, id)) },
	apply: () => {
		model.blocks = model.blocks.filter((block) => block.id !== id)
		model.schedules = model.schedules.filter(({ blockId }) => blockId !== id)
	},
})

/** Whether the running window would lose any of the time that this schedule gives it. */
const cutsRunningWindow = (model, old, next) => {
	const block = blockIn(model, old.blockId)
	const running = windowAt(schedulesOf(model, block), model.zone, model.at)
	if (block.until === null || !running || isSpent(block, running)) {
		return false
	}
	const partsOf = (schedules) => windowsBetween(schedules, model.zone, running.start, running.end - 1)
	const kept = partsOf(next?.blockId === old.blockId ? [next] : [])
	return partsOf([old]).some((part) => !kept.some(({ start, end }) => start <= part.start && end >= part.end))
}

/** Saves `next` under this id, or deletes the schedule if it is null. */
export const putSchedule = (model, id, next) => {
	const old = model.schedules.find((schedule) => schedule.id === id)
	const schedules = [...model.schedules.filter((schedule) => schedule !== old), ...(next ? [next] : [])]
	const coversNow = (schedule) => schedule?.blockId === next?.blockId && windowAt([schedule], model.zone, model.at)
	const owner = old && blockIn(model, old.blockId)
	const isCurrent = owner && windowAt(schedulesOf(model, owner), model.zone, model.at)
	return {
		refuse: {
			cutWindow: old && cutsRunningWindow(model, old, next),
			emptySchedule: next && (next.startMin === next.endMin || next.weekdays.length === 0),
			endless: next && neverEnds(schedules.filter(({ blockId }) => blockId === next.blockId)),
		},
		// After a change of clock or zone the running window is no longer one that the schedules give.
		free: owner && isBlocking(owner) && (owner.until ?? undefined) !== isCurrent?.end,
		apply: () => {
			if (isCurrent && isSpent(owner, isCurrent)) {
				owner.released = model.at
			}
			if (next && coversNow(next) && !coversNow(old)) {
				blockIn(model, next.blockId).released = null
			}
			model.schedules = schedules
			startHolds(model)
		},
	}
}

export const setSwitch = (model, name, value) => {
	const off = !value && model.blocks.some(isBlocking)
	return {
		refuse: { switchOff: off && model.switches[name] },
		free: off,
		apply: () => (model.switches[name] = value),
	}
}

export const eraseAll = (model) => ({
	refuse: { eraseAll: model.blocks.some(isBlocking) },
	apply: () => {
		const { at, zone, access, location, newestFix } = model
		Object.assign(model, newModel(at, zone), { access, location, newestFix })
	},
})
