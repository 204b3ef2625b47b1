import { refusalOf } from '../../../rules/blocks/guard'
import { isBlocking } from '../../../rules/blocks/state'
import ErrorStrip from '../../../ui/ErrorStrip'
import KeptKey from '../KeptKey'

import NewCode from './NewCode'
import SavedCode from './SavedCode'

const QrSetup = ({ form, saved, replace, onReplace, ...saving }) => {
	if (!saved || replace) return <NewCode form={form} {...saving} />
	if (!isBlocking(saved)) return <SavedCode form={form} hash={saved.keys[0].hash} onReplace={onReplace} {...saving} />
	return (
		<KeptKey
			name={saved.name}
			icon="eye-slash"
			title="Your code stays the same"
			replaceTitle="Make a new code"
			onReplace={onReplace}
			{...saving}
		>
			{!saving.error?.blockId && <ErrorStrip tone="accent" icon="lock" error={refusalOf(saved, 'see its code')} />}
		</KeptKey>
	)
}

export default QrSetup
