import { listSecrets, removeSecret } from '../device/keychain'
import { unattended } from './unattended'

/** With the hash in the name, a new code can wait beside the block's old one and nothing moves when it is saved. */
export const secretName = ({ id, keyHash }) => `${id}.${keyHash.slice(0, 12)}`

/** Removes secrets that nothing refers to, those left by an earlier install included. */
const removeUnusedSecrets = () => async (_dispatch, getState) => {
	for (const name of await listSecrets()) {
		const { blocks, draft } = getState().live
		if (![...blocks, draft].some((owner) => owner?.keyHash && secretName(owner) === name)) {
			await removeSecret(name)
		}
	}
}

export const sweepSecrets = () => (dispatch) => dispatch(unattended('keychain', () => dispatch(removeUnusedSecrets())))
