import { NO_HOLDS, readHolds } from '../../rules/enforcer/holds'
import { emptySpan } from '../../rules/replay/oddSpans'
import { weekOfBlock } from '../../rules/schedules/weeklyWindows'

const blockTo2 = (block, { schedules, zone, at }) => {
	const { method, keyHash, placeLat, placeLng, radiusM, ...rest } = block
	// The plan has no holds or selection for a block whose apps are void.
	const { appSelection, holds } = 'holds' in block ? block : { appSelection: null, holds: NO_HOLDS }
	const place = radiusM === null ? null : { lat: placeLat, lng: placeLng, radius: radiusM, accuracy: 0, name: '' }
	const read = readHolds(holds, weekOfBlock(schedules, block.id).windows, zone)
	return {
		...rest,
		appSelection,
		keys: method === 'LOCATION' ? [] : [{ kind: method, hash: keyHash, name: '', madeAt: block.createdAt }],
		lastReader: null,
		place,
		needsKey: false,
		holds: { ...read, checking: place !== null && appSelection === null },
		actedAt: Math.max(block.updatedAt, block.lastEnd?.at ?? 0, block.session?.startedAt ?? 0),
		oddSpan: emptySpan(at),
	}
}

const setupTo2 = ({ keyHash, grant, ...form }, madeAt) => ({
	blockId: form.id,
	hash: keyHash,
	madeAt,
	form: { ...form, accessId: grant, needsKey: false },
	replaces: null,
})

/** Format 2 has lists of keys and set-ups, a place of its own, and more kinds of hold and schedule. */
const to2 = ({ zone: copyZone, zoneName = copyZone, grant, outbox, draft, alerts, ...state }, zones) => {
	const savedAt = ({ blockId }) => state.blocks.find(({ id }) => id === blockId).createdAt
	const schedules = state.schedules.map((schedule) => ({ ...schedule, kind: 'TIMED', savedAt: savedAt(schedule) }))
	return {
		...state,
		zoneName,
		accessId: grant,
		blocks: state.blocks.map((block) => blockTo2(block, { schedules, zone: zones(zoneName), at: state.at })),
		schedules,
		setups: draft ? [setupTo2(draft, state.at)] : [],
		unsaved: outbox,
		trip: null,
		strikes: [],
		recovery: alerts.find((alert) => alert !== 'accessLost') ?? null,
	}
}

/**
 * The steps from each earlier format of the live state, keyed by the version that they lead to. They work in memory,
 * and the result is stored by the plan's one atomic write, so a kill leaves the old format or the new.
 *
 * @param {function} zones - Gives a zone's table by its name.
 */
export const migrationsIn = (zones) => ({ 2: (state) => to2(state, zones) })
