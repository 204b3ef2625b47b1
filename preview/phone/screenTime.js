import { CATALOGUE } from './catalogue'
import { call, emit } from './process'
import { countTokens, itemsOf, selectionOf, tokensOf } from './selection'
import { soon } from './settle'
import { emptyDisk, failure, state } from './state'

const MOST_TOKENS = 50

const isGranted = () => state.disk.permissions.screenTime === 'granted'

/** iOS deletes the app's settings and activities, and voids its tokens. */
export const revoke = () => {
	state.disk.screenTime = { ...emptyDisk().screenTime, grant: state.disk.screenTime.grant + 1 }
	state.disk.activities = []
}

/** The status reads "not determined" for a moment after each launch; only the canary can vouch for access then. */
export const access = () => {
	const { app } = state.live
	return app === null || app.accessKnown || state.disk.screenTime.canary ? state.disk.permissions.screenTime : 'unknown'
}

/** A canary that was written and is gone shows a revocation, even if access has since been given back. */
export const isAccessLost = () =>
	(state.disk.appGroup.canaryWritten && !state.disk.screenTime.canary) || ['denied', 'notAsked'].includes(access())

export const renewCanary = () => {
	const granted = access() === 'granted'
	state.disk.screenTime.canary = granted
	state.disk.appGroup.canaryWritten = granted
}

/** Without access a write seems to succeed and does nothing. */
export const writeShields = (selections, switches) => {
	if (isGranted()) {
		state.disk.screenTime.tokens = tokensOf(selections)
		state.disk.screenTime.switches = {
			denyAppRemoval: Boolean(switches.denyAppRemoval),
			automaticClock: Boolean(switches.automaticClock),
		}
	}
}

/** The sorted names of what is shielded. Past 50 tokens of a kind, iOS shields none of that kind and says nothing. */
export const shielded = (kind = 'apps') => {
	const { tokens } = state.disk.screenTime
	const counts = countTokens(tokens)
	const names = new Set(itemsOf(tokens).flatMap((item) => (counts[item.kind] <= MOST_TOKENS ? item.name : [])))
	return CATALOGUE.filter((item) => item.kind === kind && (names.has(item.name) || names.has(item.category)))
		.map((item) => item.name)
		.sort()
}

/** Unlike other permissions, this one asks again after a refusal. */
export const requestAuthorization = () =>
	call((app) => {
		app.accessKnown = true
		if (!isGranted()) {
			state.disk.permissions.screenTime = state.disk.answers.screenTime
			soon(() => emit('enforcer'))
		}
		return state.disk.permissions.screenTime
	})

export const presentPicker = (selection) =>
	call((app) => {
		if (app.picker !== null) {
			throw failure('The app picker is already open.')
		}
		return new Promise((resolve) => {
			// Without access, iOS's picker lists nothing.
			const items = isGranted() ? CATALOGUE : []
			app.picker = { items, chosen: itemsOf(tokensOf([selection])).map((item) => item.name), resolve }
		})
	})

/** Closes the picker with these names chosen, or cancels it if they are null. */
export const closePicker = (names) => {
	const { app } = state.live
	const selection = names && selectionOf(names)
	app.picker.resolve(selection)
	app.picker = null
}

export const countSelections = (selections) => call(() => countTokens(tokensOf(selections)))
