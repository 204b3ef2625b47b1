import { findBlock, isBlocking, termsOf, withBlock } from '../blocks/state'
import { strikesOf } from '../history/strikes'
import { enabledFor } from '../schedules/weeklyWindows'
import { DAY, MINUTE, WEEK } from '../time/units'
import { cutOddSpan, emptySpan, trueStart, windowAt } from './oddSpans'
import { advanceBlock, closeSession, isCarried, isWindowAlone, serialOf, startingAt } from './sessions'

/*
 * When the clock goes back, nobody can tell whether it was wrong before or is wrong now. So nothing is deleted. The
 * scheduled sessions that now lie ahead are hidden, and a `trip` waits to see what the clock does next:
 * - If time passes that way again, the earlier clock was wrong, and those sessions are struck for good.
 * - If the clock leaps back to where it was, this one was wrong. They return, and those made meanwhile are struck.
 * rules/history/strikes.js applies the strikes whenever history is read.
 */

/** A smaller step back is a mere correction, unless it goes back over a session's end. */
const CORRECTION = 2 * MINUTE

/** Takes the present clock for the right one. */
export const endTrip = (state) => ({ ...state, trip: null, strikes: strikesOf(state) })

/** For anything but the passing of time. If only inferred sessions lie ahead, the user is living by this clock. */
export const noteAct = (state, blockId, now) => {
	const { trip } = state
	const noted = trip?.wasIdle ? endTrip(state) : { ...state, trip: trip && { ...trip, isLivedIn: true } }
	return withBlock(noted, blockId, { actedAt: now })
}

/** A session cannot have begun in the future, so it goes on from now. A short one that a person began keeps its length. */
const carry = (state, { id, session, holds }, { now, zone }) => {
	const length = state.at - session.startedAt
	const kept = session.source !== 'SCHEDULE' && length <= DAY ? length : 0
	const carriedAfter = session.source === 'SCHEDULE' && isWindowAlone(holds) ? now : undefined
	return withBlock(state, id, { session: { ...startingAt(session, now - kept, zone), carriedAfter } })
}

/** A window that the later clock had finished runs again, from the start that it really had. */
const resume = (before, blockId, { now, zone }) => {
	// An empty list makes the window that covers the present count as beginning.
	const earlier = findBlock(before, blockId)
	const isAllCarried = isCarried(earlier) && earlier.session.carriedAfter <= now
	const cleared = isAllCarried ? withBlock(before, blockId, { holds: { ...earlier.holds, running: [] } }) : before
	const state = advanceBlock(cleared, findBlock(cleared, blockId), { now, zone })
	const block = findBlock(state, blockId)
	const { session } = block
	const window = windowAt(termsOf(state, block).windows, zone, now)
	const isNew = window && session?.source === 'SCHEDULE' && serialOf(session) > before.serial
	return isNew
		? withBlock(state, blockId, { session: startingAt(session, trueStart(block, window, now), zone) })
		: state
}

const openSessions = (state) => state.blocks.filter(isBlocking).map(({ session }) => session)

const openIds = (state) => openSessions(state).map(({ id }) => id)

const newTrip = (state) => ({
	serial: state.serial,
	from: state.at,
	to: state.at,
	origin: state.at,
	wasIdle: true,
	isLivedIn: false,
	sessions: [],
	resumed: {},
	spared: openIds(state),
	oddSpans: Object.fromEntries(state.blocks.map(({ id, oddSpan }) => [id, oddSpan])),
})

/** The clock has gone from `state.at` back to `now`. */
export const beginTrip = (state, moment) => {
	const { now, zone } = moment
	const { at, serial, blocks, trip: outer } = state
	const ahead = blocks.filter(({ session }) => session?.startedAt > now)
	if (at - now <= CORRECTION && !blocks.some(({ lastEnd }) => lastEnd?.at > now && lastEnd.at <= at)) {
		return ahead.reduce(
			(next, { id, session }) => withBlock(next, id, { session: startingAt(session, now, zone) }),
			state,
		)
	}
	const earlier = outer ?? newTrip(state)
	const isKept = ({ id }) => earlier.sessions.some((kept) => kept.id === id)
	const originals = ahead
		.map(({ session }) => session)
		.filter((each) => serialOf(each) <= earlier.serial && !isKept(each))
	const begun = {
		...state,
		trip: {
			...earlier,
			from: Math.min(earlier.from, now),
			origin: earlier.origin - (at - now),
			wasIdle: earlier.wasIdle && blocks.every(({ actedAt }) => actedAt <= now),
			sessions: [...earlier.sessions, ...originals],
		},
	}
	const carried = ahead.reduce((next, block) => carry(next, block, moment), begun)
	const landed = blocks.reduce((next, { id }) => cutOddSpan(resume(next, id, moment), id, now), carried)
	const resumed = Object.fromEntries(
		openSessions(landed)
			.filter((session) => serialOf(session) > serial && session.startedAt < now)
			.map(({ blockId, startedAt }) => [blockId, startedAt]),
	)
	// A second step back puts the first one's own sessions ahead of the clock too, and any that it spared.
	const spared = openIds(state)
	const closedSince = earlier.spared.filter((id) => !spared.includes(id)).map((id) => serialOf({ id }))
	const ranges = outer ? [[outer.serial, serial], ...closedSince.map((one) => [one - 1, one])] : []
	const strikes = ranges.map((serials) => ({ serials, from: now, to: at, resumed, spared }))
	const trip = { ...landed.trip, resumed: now < earlier.from ? { ...earlier.resumed, ...resumed } : earlier.resumed }
	return { ...landed, trip, strikes: [...landed.strikes, ...strikes] }
}

/** A stride that was no time passing does not count as lived. */
export const skip = (state, seconds) =>
	state.trip && seconds > 0 ? { ...state, trip: { ...state.trip, origin: state.trip.origin + seconds } } : state

/**
 * Whether going on to `now` puts the clock right: it reaches the trip's end with less than half of the way lived. For
 * someone who lives by this clock, a stride of under a week that no hand `moved` is only a phone lying unused.
 */
export const isPutRight = ({ at, trip }, now, moved) =>
	trip !== null &&
	now >= trip.to &&
	at - trip.origin < (trip.to - trip.from) / 2 &&
	(!trip.isLivedIn || moved > 0 || now - at >= WEEK)

/** Puts back the session that was open when the trip began. If a person has begun another since, it ended then. */
const restore = (state, original, serialBefore, moment) => {
	const { session } = findBlock(state, original.blockId)
	const restored = withBlock(state, original.blockId, { session: original })
	if (session && (session.id === original.id || serialOf(session) > serialBefore || session.source === 'SCHEDULE')) {
		return restored
	}
	return withBlock(closeSession(restored, original.blockId, 'SCHEDULE_END', moment), original.blockId, { session })
}

/** Takes every block to where the clock stood before the trip, with no time passing. */
export const putRight = (before, zone) => {
	const { trip, serial, at } = before
	const moment = { now: trip.to, zone }
	let state = before
	for (const block of before.blocks) {
		state = advanceBlock(state, block, moment)
		state = withBlock(state, block.id, { oddSpan: trip.oddSpans[block.id] ?? emptySpan(trip.to) })
		const { session } = findBlock(state, block.id)
		if (session && serialOf(session) > trip.serial && serialOf(session) <= serial) {
			const kept = session.source === 'SCHEDULE' ? 0 : at - session.startedAt
			state = withBlock(state, block.id, { session: startingAt(session, trip.to - kept, zone) })
		}
	}
	const originals = state.trip.sessions.filter(({ blockId }) => findBlock(state, blockId))
	state = originals.reduce((next, original) => restore(next, original, serial, moment), state)
	const strikes =
		serial > trip.serial ? [{ serials: [trip.serial, serial], from: 0, to: trip.to, resumed: {}, spared: [] }] : []
	return { ...state, at: trip.to, trip: null, strikes: [...state.strikes, ...strikes] }
}

/** Where a stride during a trip starts to infer sessions: a long one infers none from before the schedules were saved. */
export const inferFrom = (state, blockId, from, to) =>
	state.trip && to - from > WEEK
		? Math.min(to, Math.max(from, ...enabledFor(state.schedules, blockId).map(({ savedAt }) => savedAt)))
		: from
