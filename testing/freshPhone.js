import { resetPhone } from '../preview/phone/phone'

/** Every test starts on a Monday morning in New York, with the clock standing still. */
export const START = '2027-03-08T09:00:00-05:00'

/** Replaces the phone with a new one. Options: `device` (`tablet` or `no-nfc`), `zone`, `locale` and `now`. */
export const freshPhone = (options) => resetPhone({ zone: 'America/New_York', locale: 'en-US', now: START, ...options })
