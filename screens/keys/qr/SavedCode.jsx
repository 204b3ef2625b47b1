import { checkCodeVisible, openSavedCode } from '../../../store/codes'
import TextLink from '../../../ui/basics/TextLink'
import Page from '../../../ui/Page'
import SaveFooter from '../SaveFooter'

import CodePanel from './CodePanel'
import { useCode } from './useCode'

/** The code of a block that is not blocking, to print again. */
const SavedCode = ({ form, hash, onReplace, onSave, ...saving }) => {
	const opening = openSavedCode(form.id, hash)
	const { code, error, reopen } = useCode(opening)
	return (
		<Page
			title="Your code"
			subtitle="It stays unless you make a new one."
			footer={<SaveFooter ready onSave={() => onSave()} {...saving} />}
		>
			<CodePanel
				name={form.name.trim()}
				code={code}
				error={error}
				guard={checkCodeVisible(form.id)}
				onRetry={() => reopen(opening)}
				onRenew={onReplace}
			>
				<TextLink title="Make a new code" center onPress={onReplace} />
			</CodePanel>
		</Page>
	)
}

export default SavedCode
