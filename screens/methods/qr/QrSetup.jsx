import { isBlocking } from '../../../rules/blockState'
import KeptKey from '../KeptKey'

import NewCode from './NewCode'
import SavedCode from './SavedCode'

const QrSetup = ({ form, saved, replace, onReplace, ...saving }) => {
	if (!saved || replace) return <NewCode form={form} {...saving} />
	if (!isBlocking(saved)) return <SavedCode form={form} onReplace={onReplace} {...saving} />
	return (
		<KeptKey
			name={saved.name}
			icon="eye-slash"
			title="Your code stays the same"
			message="It is hidden while this block is blocking. Unlock it to print the code again."
			replaceTitle="Make a new code"
			onReplace={onReplace}
			{...saving}
		/>
	)
}

export default QrSetup
