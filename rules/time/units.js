// Every instant in the rules is whole seconds since 1970, and every length is seconds.
export const MINUTE = 60
export const HOUR = 60 * MINUTE
export const DAY = 24 * HOUR
export const WEEK = 7 * DAY

export const DAY_MINUTES = DAY / MINUTE
export const WEEK_MINUTES = WEEK / MINUTE

/** The calendar day of an instant at a UTC offset, as days since 1970. */
export const dayOf = (at, offset) => Math.floor((at + offset) / DAY)

/** 1 January 1970 was a Thursday, four days after a Sunday. */
export const weekOf = (at) => Math.floor((at + 4 * DAY) / WEEK)

/** The Sunday midnight that opens a week. */
export const weekStart = (week) => week * WEEK - 4 * DAY
