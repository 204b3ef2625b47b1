import { BLOCK_LEGS } from './blocks'
import { KEY_LEGS } from './keys'
import { TAB_LEGS } from './tabs'
import { TROUBLE_LEGS } from './troubles'

/**
 * A walk through every screen and state, in legs that each start on a fresh phone.
 *
 * A leg takes `{ page, phone, open, stop }`. It calls `stop(name, text)` at each state, with words that prove the state
 * has been reached.
 */
export const TOUR = { ...BLOCK_LEGS, ...KEY_LEGS, ...TAB_LEGS, ...TROUBLE_LEGS }

/** Walks one leg, and calls `look(name)` at each stop once it is on screen and still. */
export const walk = (leg, { page, phone, open }, look) => {
	const stop = async (name, text) => {
		await page.getByText(text).filter({ visible: true }).first().waitFor()
		await phone.settle()
		await page.waitForFunction(() =>
			document
				.getAnimations()
				.every(({ effect, playState }) => playState !== 'running' || effect.getTiming().iterations === Infinity),
		)
		await look(name)
	}
	return leg({ page, phone, open, stop })
}
