import { useNavigation } from '@react-navigation/native'

import { Route } from '../../routes'
import { refusalOf } from '../../rules/blocks/guard'
import Notice from '../../ui/Notice'
import Page from '../../ui/Page'

const forNewMethod = (block) => ({
	title: 'Unlock it first',
	message: refusalOf(block, 'change its unlock method').message,
	button: 'Unlock',
	purpose: 'change',
})

const forNewKey = (block) => ({
	title: 'Old key first',
	message: `“${block.name}” is blocking, so a new key needs the old one. Leaving the app asks for it again.`,
	button: 'Scan the old key',
	purpose: 'keys',
})

/** Takes the place of key set-up while a new key would be a way round the block. */
const KeyLocked = ({ block, replace }) => {
	const navigation = useNavigation()
	const { button, purpose, ...words } = (replace ? forNewKey : forNewMethod)(block)
	const unlock = () => navigation.navigate(Route.UNLOCK, { blockId: block.id, purpose })
	return (
		<Page centered>
			<Notice icon="lock" tone="accent" {...words} action={{ title: button, onPress: unlock }} />
		</Page>
	)
}

export default KeyLocked
