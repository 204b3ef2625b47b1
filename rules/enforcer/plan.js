import { hasApps, placeOf } from '../blocks/state'
import { NO_HOLDS } from './holds'
import { DAY_MINUTES, MINUTE } from '../time/units'
import { offsetAt } from '../time/zone'
import { wakeUpsFor } from './activities'
import { weeklyWindows } from '../schedules/weeklyWindows'

/** The version of all that is stored: the plan, its copy in the app's storage, and history. */
export const FORMAT_VERSION = 1

const ACCESS_NOTICE = {
	title: 'Screen Time access lost',
	body: 'Nothing is being blocked. Open Physical Blocker to turn it back on.',
}

const noticesFor = ({ name }) => ({
	left: { title: `${name} is blocking`, body: 'You left your place. Return to unlock your apps.' },
	returned: { title: `${name} is unlocked`, body: 'You are back at your place, and its apps are free.' },
	ended: { title: `${name} is unlocked`, body: 'Its scheduled time is over.' },
})

/** The times of day at which a shield can change. A window that began in another zone ends off its schedule. */
const edgesOf = (blocks, zone) => {
	const edges = new Set()
	for (const { windows, holds } of blocks) {
		for (const [start, end] of windows) {
			edges.add(start % DAY_MINUTES).add(end % DAY_MINUTES)
		}
		if (holds.windowEnd !== null) {
			edges.add(Math.ceil((holds.windowEnd + offsetAt(zone, holds.windowEnd)) / MINUTE) % DAY_MINUTES)
		}
	}
	return [...edges]
}

/** What the enforcer needs, and with it the rest of the live state: writing the plan stores a change. */
export const planOf = ({ rev, ack, at, zone: zoneName, ...rest }, zone) => {
	const blocks = rest.blocks.filter(hasApps).map((block) => ({
		id: block.id,
		selection: block.appSelection,
		windows: weeklyWindows(rest.schedules, block.id),
		place: placeOf(block),
		holds: block.holds,
		notices: noticesFor(block),
	}))
	return {
		version: FORMAT_VERSION,
		rev,
		ack,
		at,
		zone: zoneName,
		blocks,
		accessNotice: ACCESS_NOTICE,
		wakeUps: blocks.length > 0 ? wakeUpsFor(edgesOf(blocks, zone)) : [],
		switches: { denyAppRemoval: rest.prefs.denyAppRemoval, automaticClock: rest.prefs.automaticClock },
		// Selections are the bulk of the plan, and the extension has little memory, so none is written twice.
		app: { ...rest, blocks: rest.blocks.map((block) => ({ ...block, appSelection: undefined, holds: undefined })) },
	}
}

export const liveStateOf = ({ rev, ack, at, zone, blocks, app }) => ({
	rev,
	ack,
	at,
	zone,
	...app,
	blocks: app.blocks.map((block) => {
		const enforced = blocks.find(({ id }) => id === block.id)
		return { ...block, appSelection: enforced?.selection ?? null, holds: enforced?.holds ?? NO_HOLDS }
	}),
})
