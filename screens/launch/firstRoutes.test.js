import { firstRoutes } from './firstRoutes'

const draft = { id: 'a', name: 'Work' }
const idle = { id: 'a', session: null }
const routesFor = (live) => firstRoutes({ prefs: { onboarded: true }, blocks: [], setups: [{ form: draft }], ...live })

test('an unfinished set-up of a new block resumes over an empty editor', () => {
	expect(routesFor()).toEqual([
		{ name: 'Tabs' },
		{ name: 'BlockEditor' },
		{ name: 'KeySetup', params: { form: draft, resumed: true } },
	])
})

test('an unfinished set-up of a saved block resumes over that block', () => {
	expect(routesFor({ blocks: [idle] })[1].params).toEqual({ blockId: 'a' })
})

test('Home comes first while anything is blocking', () => {
	expect(routesFor({ blocks: [idle, { id: 'b', session: { id: 's' } }] })).toEqual([{ name: 'Tabs' }])
})
