import { createHash } from 'node:crypto'

import { peek } from '../../preview/phone/peek'
import { allowanceAt } from '../../rules/emergency'
import { rowState, sessionsOf } from '../../testing/storeSteps'
import { emergenciesLeft, isBlocking, shieldedApps } from './model/world'

// The same few facts, read from the model and from the real thing. Each is text or a list of lines, for a short diff.

const time = (at) => at && new Date(at * 1000).toISOString().slice(0, 19)

export const sessionLines = (sessions) =>
	sessions
		.map((s) => `${time(s.startedAt)} ${time(s.endedAt)} ${s.blockId} ${s.method} ${s.source} ${s.endReason}`)
		.sort()

const scheduleLines = (schedules) =>
	schedules.map((s) => `${s.id} ${s.blockId} ${s.weekdays} ${s.startMin}-${s.endMin} ${s.enabled}`).sort()

const hashOf = (key) => key && createHash('sha256').update(key).digest('hex')

/** `depth` says what can be looked at: `{ app, history }`. */
export const expected = (model, depth) => {
	const shielded = shieldedApps(model)
	return {
		shielded: String(shielded),
		switches: Object.keys(model.switches).filter((name) => shielded.length > 0 && model.switches[name]),
		...(depth.app && {
			blocks: model.blocks.map((b) => [b.id, b.name, b.method, hashOf(b.key), b.place?.radius, isBlocking(b)].join()),
			schedules: scheduleLines(model.schedules),
			emergenciesLeft: emergenciesLeft(model),
		}),
		...(depth.history && { sessions: sessionLines(model.sessions) }),
	}
}

export const observed = async (app, depth) => {
	const { live } = app.getState()
	const switches = peek.switches()
	const lineOf = (b) => [b.id, b.name, b.method, b.keyHash, b.radiusM, rowState(app, b.id) === 'BLOCKING'].join()
	return {
		shielded: String(peek.shielded()),
		switches: Object.keys(switches).filter((name) => switches[name]),
		...(depth.app && {
			blocks: live.blocks.map(lineOf),
			schedules: scheduleLines(live.schedules),
			emergenciesLeft: allowanceAt(live.emergency, live.at).left,
		}),
		...(depth.history && { sessions: sessionLines(await sessionsOf(app)) }),
	}
}
