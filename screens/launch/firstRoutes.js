import { Route } from '../../routes'
import { isBlocking } from '../../rules/blockState'

/** The stack to open with. An unfinished QR set-up resumes, unless the user may have come to unlock something. */
export const firstRoutes = ({ prefs, blocks, draft }) => {
	if (!prefs.onboarded) return [{ name: Route.WELCOME }]
	if (!draft || blocks.some(isBlocking)) return [{ name: Route.TABS }]
	const saved = blocks.some(({ id }) => id === draft.id)
	return [
		{ name: Route.TABS },
		{ name: Route.BLOCK_EDITOR, params: saved ? { blockId: draft.id } : undefined },
		{ name: Route.KEY_SETUP, params: { form: draft } },
	]
}
