import Notice from '../../ui/Notice'
import Page from '../../ui/Page'

import SaveFooter from './SaveFooter'

/** Key set-up for a block that keeps the key it has. */
const KeptKey = ({ name, icon, title, message, replaceTitle, onReplace, onSave, busy, error, children }) => (
	<Page
		title="Your key"
		subtitle={name}
		centered
		footer={<SaveFooter ready busy={busy} error={error} onSave={() => onSave()} />}
	>
		<Notice
			icon={icon}
			tone="accent"
			title={title}
			message={message}
			action={{ title: replaceTitle, variant: 'outline', onPress: onReplace }}
		>
			{children}
		</Notice>
	</Page>
)

export default KeptKey
