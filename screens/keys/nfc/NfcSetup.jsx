import KeptKey from '../KeptKey'

import NewTag from './NewTag'

const NfcSetup = ({ form, saved, replace, onReplace, ...saving }) =>
	saved && !replace ? (
		<KeptKey
			name={saved.name}
			icon="tag"
			title="Your tag stays the same"
			message="It goes on unlocking this block."
			replaceTitle="Use another tag"
			onReplace={onReplace}
			{...saving}
		/>
	) : (
		<NewTag form={form} {...saving} />
	)

export default NfcSetup
