import { useState } from 'react'
import { useNavigation } from '@react-navigation/native'
import { useSelector } from 'react-redux'

import { useAction } from '../../hooks/useAction'
import { useInView } from '../../hooks/useInView'
import { discardSetup } from '../../store/codes'
import { selectBlocks, selectSetups } from '../../store/selectors'
import Banner from '../../ui/Banner'
import ConfirmDialog from '../../ui/ConfirmDialog'
import ErrorStrip from '../../ui/ErrorStrip'
import { draftRoutes } from '../launch/firstRoutes'

/** A QR set-up that is still waiting for its printed code. */
const DraftBanner = () => {
	const navigation = useNavigation()
	const draft = useSelector(selectSetups)[0]
	const blocks = useSelector(selectBlocks)
	const inView = useInView()
	const [asking, setAsking] = useState(false)
	const { run, error } = useAction()
	// Set-up makes its draft while it covers Home, and the banner would be read out over it.
	if (!draft || !inView) return null

	const resume = () => draftRoutes(blocks, draft).forEach(({ name, params }) => navigation.navigate(name, params))

	const discard = () => {
		setAsking(false)
		run(discardSetup(draft.blockId))
	}

	return (
		<>
			<Banner
				tone="accent"
				icon="qrcode"
				title={`Finish setting up “${draft.form.name.trim()}”`}
				message="Its new code works once you have scanned it."
				action={{ title: 'Finish set-up', onPress: resume }}
				onDismiss={() => setAsking(true)}
			/>
			<ErrorStrip error={error} />
			<ConfirmDialog
				danger
				visible={asking}
				icon="trash-can"
				title="Discard this set-up?"
				message="If you have printed its code, that printout will never work."
				verb="Discard"
				onConfirm={discard}
				onCancel={() => setAsking(false)}
			/>
		</>
	)
}

export default DraftBanner
