import { useEffect, useRef } from 'react'
import { Keyboard } from 'react-native'
import { useIsFocused } from '@react-navigation/native'

import { Route } from '../../routes'
import { hasApps, isBlocking, methodOf } from '../../rules/blocks/state'
import { MAX_NAME, nameLength } from '../../rules/names'
import { checkBlockForm, chooseApps } from '../../store/blocks'
import Button from '../../ui/basics/Button'
import Input from '../../ui/basics/Input'
import ErrorStrip from '../../ui/ErrorStrip'
import Page from '../../ui/Page'
import Strip from '../../ui/Strip'
import { useChange } from '../refusals/useChange'

import AppsField from './AppsField'
import DeleteBlock from './DeleteBlock'
import LeaveQuestion from './LeaveQuestion'
import MethodField from './MethodField'
import { useBlockForm } from './useBlockForm'

const BlockEditor = ({ navigation, route }) => {
	const blockId = route.params?.blockId
	const { block, form, hasDraft, unsaved, change } = useBlockForm(blockId)
	const { run, error, clearError, offer } = useChange()
	const scroll = useRef(null)
	const focused = useIsFocused()
	const deleted = Boolean(blockId) && !block

	useEffect(() => {
		if (deleted && focused) navigation.popToTop()
	}, [deleted, focused, navigation])

	// Next is pinned to the bottom, so the field at fault may be out of sight.
	useEffect(() => {
		if (error?.field) scroll.current?.scrollTo({ y: 0 })
	}, [error])

	if (deleted) return null

	const edit = (fields) => {
		clearError()
		change(fields)
	}
	const choose = () => {
		Keyboard.dismiss()
		run(async (dispatch) => {
			const chosen = await dispatch(chooseApps(form))
			change(chosen?.fields)
			if (chosen?.refusal) throw chosen.refusal
		})
	}
	const next = async () => {
		Keyboard.dismiss()
		await run(async (dispatch) => {
			await dispatch(checkBlockForm(form))
			navigation.navigate(Route.KEY_SETUP, { form })
		})
	}
	const errorAt = (field) => (error?.field === field ? error.message : undefined)

	const footer = (
		<>
			{!error?.field && <ErrorStrip error={error} action={offer} />}
			<Button title="Next" onPress={next} />
		</>
	)

	return (
		<Page title={block ? 'Edit block' : 'New block'} footer={footer} scrollRef={scroll}>
			{block && isBlocking(block) && !error?.blockId && (
				<Strip
					icon="lock"
					message="While it is blocking, its apps and unlock method are locked. You can still rename it."
					action={{ title: 'Unlock', icon: 'lock-open', onPress: () => navigation.navigate(Route.UNLOCK, { blockId }) }}
				/>
			)}
			<Input
				label="Name"
				placeholder="Work, Evenings, Study…"
				value={form.name}
				onChangeText={(name) => edit({ name })}
				counter={{ count: nameLength(form.name), max: MAX_NAME }}
				error={errorAt('name')}
				autoFocus={!block && !hasDraft}
				returnKeyType="done"
			/>
			<AppsField form={form} voided={Boolean(block) && !hasApps(block)} error={errorAt('apps')} onChoose={choose} />
			<MethodField
				method={form.method}
				savedMethod={block && methodOf(block)}
				onChange={(method) => edit({ method })}
			/>
			{block && <DeleteBlock block={block} locked={isBlocking(block)} />}
			<LeaveQuestion blockId={form.id} unsaved={unsaved} hasDraft={hasDraft} />
		</Page>
	)
}

export default BlockEditor
