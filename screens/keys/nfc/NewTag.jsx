import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'

import { selectBlocks } from '../../../store/selectors'
import { useAnnouncement } from '../../../ui/announce'
import ProgressBar from '../../../ui/basics/ProgressBar'
import Text from '../../../ui/basics/Text'
import TextLink from '../../../ui/basics/TextLink'
import ErrorStrip from '../../../ui/ErrorStrip'
import Page from '../../../ui/Page'
import Row from '../../../ui/Row'
import RowGroup from '../../../ui/RowGroup'
import Strip from '../../../ui/Strip'
import SaveFooter from '../SaveFooter'

import TagStatus from './TagStatus'
import { AGAIN_PROMPT, READS, useNewTag } from './useNewTag'
import { TAG_PROMPT } from './useTagReader'

const ADVICE = [
	{
		icon: 'tags',
		title: 'A cheap tag will do',
		caption: 'NTAG213, 215 or 216 stickers and cards are ideal. Nothing is written to the tag.',
	},
	{
		icon: 'door-open',
		title: 'Keep it a walk away',
		caption: 'Try the kitchen, the front door or the car. Metal behind a sticker stops it working.',
	},
]

const sharingText = (owners, blockId) => {
	const others = owners.filter(({ id }) => id !== blockId).map(({ name }) => `“${name}”`)
	return others.length > 0
		? `This tag is already the key of ${others.join(', ')}. It can serve here too: a tap unlocks only the block on screen.`
		: 'This tag is already this block’s key.'
}

const NewTag = ({ form, onSave, ...saving }) => {
	const { reads, keyHash, error, restart } = useNewTag()
	const blocks = useSelector(selectBlocks)
	const owners = keyHash ? blocks.filter((block) => block.keys.some(({ hash }) => hash === keyHash)) : []
	const progress = reads.length === 0 ? `Tap 1 of ${READS}` : `Tap ${READS} of ${READS}. ${AGAIN_PROMPT}`
	useAnnouncement(keyHash && 'Your tag works')

	const footer = (
		<SaveFooter
			ready={Boolean(keyHash)}
			step={error && { title: 'Retry', icon: 'rotate-right', onPress: restart }}
			onSave={() => onSave({ reads })}
			{...saving}
		/>
	)

	return (
		<Page title="Register your tag" footer={footer}>
			<ErrorStrip error={error} tone={error?.code === 'cancelled' ? 'soft' : 'danger'} urgent />
			{error && <TagStatus tone="soft" active={false} />}
			{keyHash && (
				<TagStatus icon="check" tone="success" active={false} title="Your tag works">
					{owners.length > 0 && !saving.busy && <Strip message={sharingText(owners, form.id)} />}
					<TextLink title="Use another tag" center onPress={restart} />
				</TagStatus>
			)}
			{!error && !keyHash && (
				<TagStatus title={TAG_PROMPT}>
					<ProgressBar label="Taps done" value={reads.length / READS} style={styles.progress} />
					<Text variant="detail" tone="soft" center>
						{progress}
					</Text>
				</TagStatus>
			)}
			<RowGroup>
				{ADVICE.map((advice) => (
					<Row key={advice.title} {...advice} />
				))}
			</RowGroup>
		</Page>
	)
}

const styles = StyleSheet.create({ progress: { alignSelf: 'center', width: 120 } })

export default NewTag
