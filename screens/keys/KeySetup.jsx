import { useState } from 'react'
import { useSelector } from 'react-redux'

import { editsWaiting } from '../../rules/keys/setups'
import { saveBlock } from '../../store/blocks'
import { discardSetup } from '../../store/codes'
import { saveKey } from '../../store/keys'
import { selectBlock, selectSetup } from '../../store/selectors'
import { showToast } from '../../ui/toast'
import Gate from '../refusals/Gate'
import { useChange } from '../refusals/useChange'
import { useGate } from '../refusals/useGate'

import ConfirmedKey from './ConfirmedKey'
import { closeKeyScreens } from './keyRoutes'
import { KIND_VIEWS } from './kindViews'
import { METHOD_VIEWS } from './methodViews'
import EditsWait from './qr/EditsWait'
import { useWaitingCode } from './qr/useWaitingCode'

const guardOf = ({ form, replaces }) =>
	form ? ['change its unlock method', 'change'] : [replaces ? 'replace a key' : 'add a key', 'keys']

/** Gathers and saves a key or a place: with a `form`, for a new block or method, and otherwise a spare or a replacement. */
const KeySetup = ({ navigation, route }) => {
	const { form, replaces } = route.params
	const target = { blockId: form?.id ?? route.params.blockId, form, replaces }
	const block = useSelector((state) => selectBlock(state, target.blockId))
	const [kind, setKind] = useState(form?.method ?? route.params.kind)
	// Kept here, so that a confirmed key outlasts a refusal and a visit to another app.
	const [evidence, setEvidence] = useState(null)
	const gate = useGate(block, ...guardOf(target))
	const { run, busy, error, offer, clearError } = useChange()
	const code = useWaitingCode(target.blockId, kind)
	const setup = useSelector((state) => selectSetup(state, target.blockId))
	const [mayDropEdits, setMayDropEdits] = useState(Boolean(form))

	const leave = () => (form ? navigation.popToTop() : closeKeyScreens(navigation))
	const save = (gathered) =>
		run(async (dispatch) => {
			if (code.isSkipped) await dispatch(discardSetup(target.blockId))
			await dispatch(form ? saveBlock(form, gathered) : saveKey(target, gathered))
			if (!form) showToast(replaces ? 'Key replaced' : 'Key added')
			leave()
		})

	if (evidence) {
		const restart = () => {
			clearError()
			setEvidence(null)
		}
		// The editor lies beneath, and has the field at fault.
		const fix = form && error?.field && { title: 'Edit the block', onPress: () => closeKeyScreens(navigation) }
		const saving = { busy, error, offer: offer ?? fix }
		return <ConfirmedKey {...{ target, evidence, code, saving }} onSave={save} onRestart={restart} />
	}

	const edits = editsWaiting(block, setup)
	if (kind === 'QR' && !mayDropEdits && Object.keys(edits).length > 0) {
		return <EditsWait block={block} edits={edits} onDiscard={() => setMayDropEdits(true)} />
	}

	// A place shows no secret, so Save can refuse it, and nothing typed is lost to a gate.
	if (kind === 'LOCATION') {
		const PlaceSetup = METHOD_VIEWS.LOCATION.getSetup()
		return <PlaceSetup form={form} onSave={save} busy={busy} error={error} offer={offer} />
	}

	if (gate && !busy) return <Gate {...gate} />

	const Setup = KIND_VIEWS[kind].getSetup()
	return (
		<Setup
			target={target}
			name={form?.name.trim() ?? block?.name}
			onConfirm={(gathered) => setEvidence({ kind, ...gathered })}
			onSwitch={setKind}
			onSend={code.keep}
			onLater={leave}
		/>
	)
}

export default KeySetup
