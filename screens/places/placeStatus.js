import { hasApps, isBlocking, needsTrip } from '../../rules/blocks/state'
import { selectLocationAccess, selectTrouble } from '../../store/selectors'

import { ACCESS_GAPS } from './accessGaps'

const NOT_WATCHED = 'Your place is not being watched'

const whereabouts = (block) => {
	if (block.holds.side === 'inside') {
		return isBlocking(block) ? 'At your place. Leave first, then come back.' : 'At your place. Starts when you leave.'
	}
	return isBlocking(block) ? 'Away from your place' : 'Away from your place. Off until you have been back.'
}

/** Home's line for a Location block. */
export const statusOf = (block, state) => {
	const gap = ACCESS_GAPS[selectLocationAccess(state)]
	if (gap) return { text: `${NOT_WATCHED}: ${gap.why}.`, tone: 'warning', needsSettings: true }
	if (!hasApps(block)) return { text: `${NOT_WATCHED} while this block has no apps.`, tone: 'soft' }
	// iOS's report does not say which place it refused.
	if (selectTrouble(state, 'regions')) {
		return { text: 'Your place may not be watched: iOS reported a problem.', tone: 'warning' }
	}
	return { text: whereabouts(block), tone: 'soft' }
}

export const blockNowWarning = (block, state) => {
	const gap = ACCESS_GAPS[selectLocationAccess(state)]
	const warnings = [
		needsTrip(block) && 'You are at this block’s place. It will last until you have left and come back.',
		gap && `It may not notice your return, because ${gap.why}.`,
	]
	return warnings.filter(Boolean).join(' ') || null
}
