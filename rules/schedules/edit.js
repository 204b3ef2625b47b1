import { produce } from 'immer'

import { findBlock, hasApps, isBlocking } from '../blocks/state'
import { enterWindow, isHeld } from '../enforcer/holds'
import { windowAt, windowsBetween } from '../enforcer/windows'
import { Refusal, whileBlocking } from '../Refusal'
import { DAY_MINUTES } from '../time/units'
import { isEndless, ownWindows, weeklyWindows } from './weeklyWindows'

export const MAX_SCHEDULES = 50

const isMinuteOfDay = (minute) => Number.isInteger(minute) && minute >= 0 && minute < DAY_MINUTES

const cleanSchedule = (state, { id, blockId, weekdays, startMin, endMin, enabled }) => {
	const days = [0, 1, 2, 3, 4, 5, 6].filter((day) => weekdays.includes(day))
	if (!findBlock(state, blockId)) {
		throw new Refusal('block', 'Choose a block.', { field: 'block' })
	}
	if (days.length === 0) {
		throw new Refusal('weekdays', 'Choose at least one day.', { field: 'weekdays' })
	}
	if (!isMinuteOfDay(startMin) || !isMinuteOfDay(endMin)) {
		throw new Refusal('times', 'Set a start time and an end time.', { field: 'times' })
	}
	if (startMin === endMin) {
		throw new Refusal('times', 'The start and the end must be different times.', { field: 'times' })
	}
	return { id, blockId, weekdays: days, startMin, endMin, enabled }
}

/** The windows that a schedule gives one block: none if it is gone, off or another block's. */
const windowsFor = (schedule, blockId) =>
	schedule?.enabled && schedule.blockId === blockId ? ownWindows(schedule) : []

/** Refuses to take anything away from a running window. `next` is undefined for a deletion. */
const requireNoWeakening = (state, saved, next, { now, zone }) => {
	const block = saved && findBlock(state, saved.blockId)
	if (!block || block.holds.windowEnd === null) {
		return
	}
	// After a change of clock or zone, the running window need not be the one that covers the present.
	const lastMoment = block.holds.windowEnd - 1
	const merged = weeklyWindows(state.schedules, block.id)
	const running = windowAt(merged, zone, now) ?? windowAt(merged, zone, lastMoment)
	if (!running) {
		return
	}
	const partsOf = (schedule) => windowsBetween(windowsFor(schedule, block.id), zone, running.start, running.end - 1)
	const kept = partsOf(next)
	if (!partsOf(saved).every((part) => kept.some(({ start, end }) => start <= part.start && end >= part.end))) {
		throw whileBlocking(block, next ? 'shorten, move or turn off this schedule' : 'delete this schedule')
	}
}

/** A spent window stays spent through an edit that cuts off the instant of its release. For use on a draft. */
const keepSpent = (state, saved, now) => {
	const holds = saved && findBlock(state, saved.blockId).holds
	if (holds && holds.spentAt !== null) {
		holds.spentAt = now
	}
}

export const requireRoomForSchedule = (state) => {
	if (state.schedules.length >= MAX_SCHEDULES) {
		throw new Refusal('tooManySchedules', `You can have up to ${MAX_SCHEDULES} schedules. Delete one to make room.`)
	}
}

export const putSchedule = (before, form, moment) => {
	const schedule = cleanSchedule(before, form)
	const saved = before.schedules.find(({ id }) => id === schedule.id)
	if (!saved) {
		requireRoomForSchedule(before)
	}
	requireNoWeakening(before, saved, schedule, moment)
	const schedules = saved
		? before.schedules.map((other) => (other === saved ? schedule : other))
		: [...before.schedules, schedule]
	if (isEndless(weeklyWindows(schedules, schedule.blockId))) {
		throw new Refusal('endless', 'With its other schedules, this block would never unlock. Leave a gap somewhere.', {
			field: 'times',
		})
	}

	const coversNow = (candidate) => windowAt(windowsFor(candidate, schedule.blockId), moment.zone, moment.now) !== null
	return produce(before, (state) => {
		state.schedules = schedules
		keepSpent(state, saved, moment.now)
		// A schedule that newly covers the present starts now.
		if (coversNow(schedule) && !coversNow(saved)) {
			findBlock(state, schedule.blockId).holds.spentAt = null
		}
	})
}

/** Whether saving this form would start a session. A form that would be refused starts none. */
export const blocksAtOnce = (before, form, moment) => {
	try {
		const state = putSchedule(before, form, moment)
		const block = findBlock(state, form.blockId)
		const covering = windowAt(weeklyWindows(state.schedules, block.id), moment.zone, moment.now)
		return hasApps(block) && !isBlocking(block) && isHeld(enterWindow(block.holds, covering))
	} catch (error) {
		if (error instanceof Refusal) {
			return false
		}
		throw error
	}
}

export const removeSchedule = (before, scheduleId, moment) => {
	const saved = before.schedules.find(({ id }) => id === scheduleId)
	requireNoWeakening(before, saved, undefined, moment)
	return produce(before, (state) => {
		state.schedules = before.schedules.filter((schedule) => schedule !== saved)
		keepSpent(state, saved, moment.now)
	})
}
