import { useEffect, useRef } from 'react'
import { useSelector } from 'react-redux'

import { stateOf } from '../../rules/blocks/state'
import { announce } from '../../ui/announce'
import Badge from '../../ui/basics/Badge'

const BADGES = {
	IDLE: { label: 'Idle' },
	BLOCKING: { label: 'Blocking', tone: 'accent', icon: 'lock' },
	UNLOCKED: { label: 'Unlocked', tone: 'success', icon: 'lock-open' },
	EMERGENCY: { label: 'Emergency', tone: 'warning', icon: 'life-ring' },
	UNSURE: { label: 'Checking…' },
}

const StateBadge = ({ block }) => {
	const badge = useSelector(({ live, phone }) => {
		const state = stateOf(block, live.at)
		// Until iOS vouches for access, an open session may be shielding nothing.
		return BADGES[state === 'BLOCKING' && phone.access !== 'granted' ? 'UNSURE' : state]
	})

	const said = useRef(badge)
	useEffect(() => {
		if (said.current !== badge) announce(`${block.name}: ${badge.label}`)
		said.current = badge
	}, [badge, block.name])

	return <Badge {...badge} />
}

export default StateBadge
