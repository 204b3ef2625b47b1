import { isBlocking } from '../../../rules/blocks/state'
import { whileBlocking } from '../../../rules/Refusal'
import ErrorStrip from '../../../ui/ErrorStrip'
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
			replaceTitle="Make a new code"
			onReplace={onReplace}
			{...saving}
		>
			{!saving.error?.blockId && <ErrorStrip tone="accent" icon="lock" error={whileBlocking(saved, 'see its code')} />}
		</KeptKey>
	)
}

export default QrSetup
