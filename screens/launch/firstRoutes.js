import { Route } from '../../routes'
import { isBlocking } from '../../rules/blocks/state'

/** The screens of an unfinished QR set-up. Its editor lies beneath, in case Save refuses the name or the apps. */
export const draftRoutes = (blocks, { form }) => [
	{ name: Route.BLOCK_EDITOR, params: blocks.some(({ id }) => id === form.id) ? { blockId: form.id } : undefined },
	{ name: Route.KEY_SETUP, params: { form, resumed: true } },
]

/** The stack to open with. An unfinished QR set-up resumes, unless the user may have come to unlock something. */
export const firstRoutes = ({ prefs, blocks, setups: [draft] }) => {
	if (!prefs.onboarded) return [{ name: Route.WELCOME }]
	if (!draft || blocks.some(isBlocking)) return [{ name: Route.TABS }]
	return [{ name: Route.TABS }, ...draftRoutes(blocks, draft)]
}
