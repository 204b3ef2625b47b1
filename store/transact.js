import { shallowEqual } from 'react-redux'

import { wake, writePlan } from '../device/enforcer'
import { notify } from '../device/notifications'
import { catchUp, momentOf } from '../rules/replay/catchUp'
import { planOf } from '../rules/enforcer/plan'
import { woke } from './slices'
import { unattended } from './unattended'

/** A plan is turned down only when the enforcer saw something since the wake-up, so a second try all but always does. */
const ATTEMPTS = 5

/** Wakes the enforcer. Notices that this wake-up causes are the app's to post. */
export const askEnforcer = (request) => async (dispatch) => {
	const report = await wake(request)
	for (const notice of report.notices) {
		dispatch(unattended('notifications', () => notify(notice)))
	}
	return report
}

/** Time passing is no news: replaying it from the last plan gives the same state. */
const isNews = (state, sent) => !sent || !shallowEqual({ ...state, at: sent.at }, sent)

/** One transaction, for a caller that already has its turn in `runtime.inOrder`. */
export const transactFrom = (start, change, fix) => async (dispatch, _getState, runtime) => {
	let current = start
	for (let attempt = 0; attempt < ATTEMPTS; attempt += 1) {
		const report = await dispatch(askEnforcer({ fix, since: current.at, zone: current.zone }))
		const moment = momentOf(report)
		current = catchUp(current, moment)
		// Whatever becomes of the change, the screens show the sessions that the enforcer is holding.
		let outcome = { live: current, report }
		try {
			const changed = change(current, moment)
			const next = changed === current ? current : catchUp(changed, moment)
			if (!isNews(next, runtime.sent)) {
				return
			}
			const live = { ...next, rev: next.rev + 1 }
			const { written, problems } = await writePlan(JSON.stringify(planOf(live, moment.zone)))
			if (written) {
				outcome = { live, report: { ...report, problems } }
				runtime.sent = live
				runtime.afterSending()
				return
			}
		} finally {
			dispatch(woke(outcome))
			runtime.afterWaking()
		}
	}
	throw new Error('The change could not be saved, because the blocks kept changing. Try again.')
}

/**
 * The one way that the live state changes: catch up with the phone, apply a rule, and send the plan. A change counts
 * only once the plan is written, and the plan is on disk before a shield lifts. Rejects with the rule's refusal or the
 * phone's error, and then nothing has changed.
 *
 * @param {function} change - `(state, moment) => state`. It may run more than once.
 * @param {object} [fix] - A position for the enforcer to test.
 */
export const transact = (change, fix) => (dispatch, getState, runtime) =>
	runtime.inOrder(() => dispatch(transactFrom(getState().live, change, fix)))

/** Runs a guard against the up-to-date state, and changes nothing. */
export const check = (guard) =>
	transact((state, moment) => {
		guard(state, moment)
		return state
	})

/** Catches up with the phone, and with a position if there is one. A failure shows on Home. */
export const sync = (fix) => (dispatch) => dispatch(unattended('sync', () => dispatch(transact((state) => state, fix))))
