import { createAction, createSlice } from '@reduxjs/toolkit'

/** A wake-up's outcome: `{ live, report }`. One action, so that no screen sees the two disagree. */
export const woke = createAction('woke')

const keepIfEqual = (old, fresh) => (JSON.stringify(old) === JSON.stringify(fresh) ? old : fresh)

/** The state that the rules work on. Only a transaction replaces it. */
export const liveSlice = createSlice({
	name: 'live',
	initialState: null,
	reducers: {},
	extraReducers: (builder) => builder.addCase(woke, (_, { payload }) => payload.live),
})

/** What the phone last reported. `zone` is the present zone's table. */
export const phoneSlice = createSlice({
	name: 'phone',
	initialState: { access: 'unknown', location: 'notAsked', uses24Hour: true, zone: [[0, 0]], problems: [] },
	reducers: {},
	extraReducers: (builder) =>
		builder.addCase(woke, (phone, { payload: { report } }) => {
			phone.access = report.access
			phone.location = report.location
			phone.uses24Hour = report.uses24Hour
			phone.zone = keepIfEqual(phone.zone, report.zones[report.zone])
			phone.problems = keepIfEqual(phone.problems, report.problems)
		}),
})

export const launchSlice = createSlice({
	name: 'launch',
	initialState: { status: 'opening', message: null },
	reducers: { launchChanged: (_, { payload: { status, message = null } }) => ({ status, message }) },
	extraReducers: (builder) =>
		builder.addCase(woke, (launch) => {
			launch.status = 'ready'
			launch.message = null
		}),
})

/** That a blocking block's old key was scanned: `{ blockId, keyHash }`. Never stored. */
export const proofSlice = createSlice({
	name: 'proof',
	initialState: null,
	reducers: { keyProved: (_, { payload }) => payload, proofDropped: () => null },
})

/** Messages of work that failed with no screen waiting for it, by task. Each goes when its task next succeeds. */
export const failuresSlice = createSlice({
	name: 'failures',
	initialState: {},
	reducers: {
		taskFailed: (failures, { payload: { task, message } }) => {
			failures[task] = message
		},
		taskSucceeded: (failures, { payload: task }) => {
			delete failures[task]
		},
	},
})

export const { launchChanged } = launchSlice.actions
export const { keyProved, proofDropped } = proofSlice.actions
export const { taskFailed, taskSucceeded, taskSucceeded: failureDismissed } = failuresSlice.actions
