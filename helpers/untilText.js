import { hasKeys, needsTrip } from '../rules/blocks/state'

import { whenText } from './timeText'

/** To follow "until": the time at which a block ends, or with none what its user must do. */
export const untilText = (block, endsAt, moment) => {
	if (endsAt !== null) return whenText(endsAt, moment)
	if (hasKeys(block)) return 'you use its key'
	return needsTrip(block) ? 'you have left its place and come back' : 'you come back to its place'
}
