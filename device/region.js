// Hermes's Intl has no measurement system, and ignores the number format that the user chose in Settings.
import { getNumberFormatSettings, usesMetricSystem } from 'react-native-localize'

export const decimalSeparator = () => getNumberFormatSettings().decimalSeparator

export const isMetric = () => usesMetricSystem()

/** Seconds east of UTC in the phone's zone at any instant. The enforcer's table covers only weeks around now. */
export const utcOffsetAt = (at) => 0 - Math.round(new Date(at * 1000).getTimezoneOffset() * 60)
