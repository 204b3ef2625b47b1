import { MINUTE } from '../time/units'

/** A session's length, or an open one's so far. Never negative, whatever the clock has done. */
export const secondsOf = (session, now) => Math.max(0, (session.endedAt ?? now) - session.startedAt)

export const minutesOf = (session, now) => Math.floor(secondsOf(session, now) / MINUTE)

/** Where a session's focus time ends. Time that lies in the future, as after the clock was set back, never counts. */
export const countedUntil = (session, now) => Math.min(session.endedAt ?? now, now)

/** What a session adds to those that started before it and ran to `coveredUntil`: shared time counts once. */
export const unsharedSeconds = (start, end, coveredUntil) => Math.max(0, end - Math.max(start, coveredUntil))
