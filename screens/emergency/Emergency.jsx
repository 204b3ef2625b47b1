import { useEffect, useRef, useState } from 'react'
import { Keyboard } from 'react-native'
import { useSelector } from 'react-redux'

import { useAction } from '../../hooks/useAction'
import { EMERGENCY_WORD } from '../../rules/blocks/blocking'
import { ALLOWANCE } from '../../rules/emergency'
import { selectBlock } from '../../store/selectors'
import { unlockInEmergency } from '../../store/unlocking'
import Button from '../../ui/basics/Button'
import Card from '../../ui/basics/Card'
import IconCircle from '../../ui/basics/IconCircle'
import Input from '../../ui/basics/Input'
import Stack from '../../ui/basics/Stack'
import Text from '../../ui/basics/Text'
import ErrorStrip from '../../ui/ErrorStrip'
import Notice from '../../ui/Notice'
import Page from '../../ui/Page'

import { useFinishUnlock } from '../unlock/useFinishUnlock'
import { useAllowance } from './useAllowance'

const Emergency = ({ route }) => {
	const { blockId, purpose } = route.params
	const name = useSelector((state) => selectBlock(state, blockId)?.name ?? '')
	const { left, refreshDate } = useAllowance()
	const { run, busy, error, clearError } = useAction()
	const [typed, setTyped] = useState('')
	const scroll = useRef(null)
	useFinishUnlock({ blockId, purpose })

	// The field comes last, so on a small phone the keyboard would cover it and its error.
	useEffect(() => {
		const showField = () => scroll.current?.scrollToEnd()
		if (error?.field) showField()
		const shown = Keyboard.addListener('keyboardDidShow', showField)
		return () => shown.remove()
	}, [error])

	if (left <= 0) {
		return (
			<Page title="Emergency" centered>
				<Notice
					icon="life-ring"
					title={`No emergency unblocks until ${refreshDate}.`}
					message={`You have used all ${ALLOWANCE}. “${name}” still unlocks the usual way.`}
				/>
			</Page>
		)
	}

	const confirm = () =>
		run(unlockInEmergency(blockId, typed, ['change', 'keys'].includes(purpose) ? purpose : undefined))
	const edit = (text) => {
		setTyped(text)
		clearError()
	}

	const outcome = purpose === 'delete' ? ', then deletes the block' : ''
	const footer = (
		<>
			<ErrorStrip error={error?.field ? null : error} />
			<Button testID="confirm" title="Unblock" variant="danger" loading={busy} onPress={confirm} />
		</>
	)

	return (
		<Page
			title="Emergency"
			subtitle={`This ends the current session of “${name}”${outcome}.`}
			footer={footer}
			scrollRef={scroll}
		>
			<Card row accessible gap="lg">
				<IconCircle name="life-ring" tone="warning" size={56} />
				<Stack fill gap="xs">
					<Text variant="figure">{`${left} left`}</Text>
					<Text variant="caption" tone="soft">{`Refreshes on ${refreshDate}`}</Text>
				</Stack>
			</Card>
			<Input
				label={`Type ${EMERGENCY_WORD}`}
				hint="It uses one unblock, and today will not count toward your streak."
				error={error?.field && error.message}
				value={typed}
				onChangeText={edit}
				onSubmitEditing={confirm}
				autoCapitalize="characters"
				autoCorrect={false}
				autoComplete="off"
				spellCheck={false}
				returnKeyType="done"
			/>
		</Page>
	)
}

export default Emergency
