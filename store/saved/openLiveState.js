import { readPlan } from '../../device/enforcer'
import { raiseAlert } from '../../rules/alerts'
import { momentOf } from '../../rules/replay/catchUp'
import { newLiveState } from '../../rules/liveState'
import { liveStateOf } from '../../rules/enforcer/plan'
import { openCopy } from './format'

const parsePlan = (text) => {
	const plan = JSON.parse(text)
	return { version: plan.version, read: () => liveStateOf(plan) }
}

/**
 * Chooses the copy of the live state to start from, or gives null if it is from a newer version. Rejects if a copy
 * that it needs cannot be read just now, since an unreadable copy is not a missing one.
 */
export const openLiveState = async (backup, report) => {
	const plan = await openCopy(await readPlan(), parsePlan)
	if (plan.status === 'newer') {
		return null
	}
	// The plan is written first, so it is never behind, and Home need not wait for the app's storage.
	if (plan.state?.prefs.onboarded) {
		return plan.state
	}
	const stored = await backup.read()
	if (stored.status === 'newer') {
		return null
	}
	const newest = stored.state?.rev > (plan.state?.rev ?? 0) ? stored.state : plan.state
	if (newest) {
		return newest
	}
	const fresh = newLiveState(momentOf(report))
	const isFirstLaunch = plan.status === 'missing' && stored.status === 'missing' && !report.shielding
	return isFirstLaunch ? fresh : raiseAlert({ ...fresh, prefs: { ...fresh.prefs, onboarded: true } }, 'reset')
}
