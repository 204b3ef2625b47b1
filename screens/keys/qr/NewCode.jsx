import { useState } from 'react'
import { usePreventRemove } from '@react-navigation/native'
import { useDispatch } from 'react-redux'

import { haptic } from '../../../device/haptics'
import { checkNewCodeVisible, makeCode, openNewCode, requireNewCode } from '../../../store/codes'
import { announce } from '../../../ui/announce'
import Button from '../../../ui/basics/Button'
import Page from '../../../ui/Page'
import Strip from '../../../ui/Strip'
import SaveFooter from '../SaveFooter'

import CodePanel from './CodePanel'
import CodeScanner from './CodeScanner'
import { useCode } from './useCode'

const CONFIRMED = 'It works. Keep it a walk away.'

const NewCode = ({ form, onSave, ...saving }) => {
	const dispatch = useDispatch()
	const opening = openNewCode({ blockId: form.id, form })
	const { code, error, reopen } = useCode(opening)
	const [scanning, setScanning] = useState(false)
	const [scanned, setScanned] = useState(null)

	// The scanner is a step of this screen, so Back returns to the code.
	usePreventRemove(scanning, () => setScanning(false))

	const confirm = (text) => {
		dispatch(requireNewCode(form.id, text))
		haptic('success')
		announce(CONFIRMED)
		setScanned(text)
		setScanning(false)
	}

	const renew = () => {
		setScanned(null)
		reopen(makeCode({ blockId: form.id, form }))
	}

	if (scanning) {
		return (
			<Page
				key="scanner"
				title="Scan your copy"
				footer={<Button title="Show the code" variant="outline" onPress={() => setScanning(false)} />}
			>
				<CodeScanner onScan={confirm} />
			</Page>
		)
	}

	const footer = (
		<>
			{scanned && <Strip tone="success" message={CONFIRMED} />}
			<SaveFooter
				ready={Boolean(scanned)}
				step={!scanned && { title: 'Scan to confirm', disabled: !code, onPress: () => setScanning(true) }}
				onSave={() => onSave({ scanned })}
				{...saving}
			/>
		</>
	)

	return (
		<Page title="Print your key" subtitle="You need a printer or a second screen." footer={footer}>
			<CodePanel
				name={form.name.trim()}
				code={code}
				error={error}
				guard={checkNewCodeVisible(form.id)}
				onRetry={() => reopen(opening)}
				onRenew={renew}
			/>
		</Page>
	)
}

export default NewCode
