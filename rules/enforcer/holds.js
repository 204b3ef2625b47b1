/**
 * What keeps one block on.
 * - `manual`: Block Now.
 * - `windowEnd`: the running window's end, kept as an instant so that no clock or zone change brings it forward.
 * - `away`: outside the place, and this absence is not spent.
 * - `side`: the last known side of the place. It stays `far` for the rest of an absence that was clearly outside.
 * - `spentAt`: when the holds were last released. The window that contains this instant does not block again.
 */
export const NO_HOLDS = Object.freeze({ manual: false, windowEnd: null, away: false, side: 'inside', spentAt: null })

export const isHeld = (holds) => holds.manual || holds.away || holds.windowEnd !== null

/** A key, a return or an emergency unblock. */
export const release = (holds, now) => ({ ...holds, manual: false, windowEnd: null, away: false, spentAt: now })

export const leaveEndedWindow = (holds, now) =>
	holds.windowEnd !== null && holds.windowEnd <= now ? { ...holds, windowEnd: null } : holds

/** Takes up the window that covers the present (null if none does), unless it is spent. */
export const enterWindow = (holds, covering) => {
	if (covering === null) {
		return holds.spentAt === null ? holds : { ...holds, spentAt: null }
	}
	const spent = holds.spentAt !== null && covering.start <= holds.spentAt && holds.spentAt < covering.end
	const running = holds.windowEnd !== null && holds.windowEnd >= covering.end
	return spent || running ? holds : { ...holds, windowEnd: covering.end, spentAt: null }
}

/** Applies the side that a good fix showed. */
export const seeSide = (holds, side, now) => {
	if (side === holds.side || (side === 'outside' && holds.side === 'far')) {
		return holds
	}
	if (side !== 'inside') {
		return { ...holds, side, away: holds.away || holds.side === 'inside' }
	}
	// Only a real trip is a key: drift across the edge ends the away hold and nothing else.
	return holds.side === 'far' ? { ...release(holds, now), side } : { ...holds, side, away: false }
}
