import { useNavigation } from '@react-navigation/native'

import Button from '../../../ui/basics/Button'
import Notice from '../../../ui/Notice'
import Page from '../../../ui/Page'

const EDITS = { name: 'its name', appSelection: 'its apps', needsKey: '“Changes need the key”' }

/** A block has one waiting code. Asks before that code is put to another use, which drops the `edits` that wait with it. */
const EditsWait = ({ block, edits, onDiscard }) => {
	const navigation = useNavigation()
	const changed = Object.keys(EDITS).filter((field) => field in edits)

	const footer = (
		<>
			<Button title="Keep those changes" onPress={() => navigation.goBack()} />
			<Button title="Discard those changes" variant="dangerOutline" onPress={onDiscard} />
		</>
	)

	return (
		<Page centered footer={footer}>
			<Notice
				icon="qrcode"
				tone="accent"
				title="A code is already waiting"
				message={`You began to switch “${block.name}” to QR, and also changed ${changed.map((field) => EDITS[field]).join(' and ')}. Finish that set-up from Home, or discard those changes and use its code here.`}
			/>
		</Page>
	)
}

export default EditsWait
