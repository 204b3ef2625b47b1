import { atText, timeText, weekdayText, whenText } from '../../helpers/timeText'
import { releasedHolds } from '../../rules/blocks/blocking'
import { hasKeys, isBlocking, isLocked, isOnBreak, isStay } from '../../rules/blocks/state'
import { lastCame } from '../../rules/enforcer/windows'
import { forecastOf } from '../../rules/schedules/forecast'
import { enabledFor, ownWindows } from '../../rules/schedules/weeklyWindows'
import { dayOf, HOUR, MINUTE } from '../../rules/time/units'
import { localDay } from '../../rules/time/zone'

/** What the key will do for a refused change. */
export const purposeText = (block, purpose) => {
	if (!hasKeys(block)) return 'Being back at its place ends this block, and then your change goes ahead.'
	if (!isLocked(block)) return 'This scan lets your change go ahead.'
	if (purpose === 'keys') return 'This scan lets you change its keys. It does not end the block.'
	return `This scan ends the block${isOnBreak(block) ? ' and its break' : ''}, and then your change goes ahead.`
}

const localText = (local, { now, zone, uses24Hour }) => {
	const day = dayOf(local, 0)
	return `${day === localDay(zone, now) ? '' : `${weekdayText(day)} `}${timeText(local, 0, uses24Hour)}`
}

/** The running window, if no single schedule is all of it. */
const mergedText = (state, block, moment) => {
	const stretch = block.holds.running.at(-1)
	if (!stretch) return null
	const [start, end] = stretch
	const isWhole = (window) => lastCame(window[0], start) === start && (window[1] - window[0]) * MINUTE >= end - start
	const own = enabledFor(state.schedules, block.id).flatMap(ownWindows)
	if (own.length < 2 || own.some(isWhole)) return null
	return `Its schedules overlap, and run as one from ${localText(start, moment)} to ${localText(end, moment)}. Unlocking frees all of that.`
}

const ownEndText = (state, block, endsAt, moment) => {
	if (isOnBreak(block)) {
		return `It is on a break until ${whenText(block.holds.breakEnd, moment)}. A scan now ends this session for good.`
	}
	if (endsAt !== null) return `It ends by itself ${atText(endsAt, moment)}.`
	const endsOnLeaving = isStay(block) && !forecastOf(state, block, moment, { place: false }).isOn
	return endsOnLeaving && 'It ends by itself when you leave its place.'
}

/** What ends the block besides its key, and how long an unlock would last. Empty if there is nothing to add. */
export const endText = (state, block, moment) => {
	if (!isLocked(block)) return ''
	const endsAt = isBlocking(block) ? forecastOf(state, block, moment).endsAt : null
	const { startsAt } = forecastOf(state, block, moment, releasedHolds(state, block, moment))
	const isBackSoon = startsAt !== null && startsAt <= Math.max(moment.now + HOUR, endsAt ?? 0)
	return [
		ownEndText(state, block, endsAt, moment),
		mergedText(state, block, moment),
		isBackSoon && `After an unlock it starts again ${atText(startsAt, moment)}.`,
	]
		.filter(Boolean)
		.join(' ')
}
