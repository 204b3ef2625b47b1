import { useEffect, useRef, useState } from 'react'
import { useSelector } from 'react-redux'

import { now, setTimer } from '../../device/clock'
import { lengthText } from '../../helpers/timeText'
import { useInView } from '../../hooks/useInView'
import { AFTERGLOW, isBlocking, isLocked } from '../../rules/blocks/state'
import { MINUTE } from '../../rules/time/units'
import { selectBlocks } from '../../store/selectors'
import { showToast } from '../../ui/toast'

const SHOWN_SECONDS = 5

/** An emergency unblock and lost access are no success. */
const hasJustEndedWell = ({ lastEnd }) =>
	Boolean(lastEnd?.reason) && lastEnd.reason !== 'EMERGENCY' && now() - lastEnd.at < AFTERGLOW

/** Sessions that end together overlap, so their times are not added. */
const focusedText = (blocks) => {
	const seconds = Math.max(...blocks.map(({ lastEnd }) => lastEnd.seconds ?? 0))
	return seconds < MINUTE ? 'Under 1 min focused' : `${lengthText(seconds)} focused`
}

/**
 * The time focused, as text, for a few seconds after Home sees the last block end; otherwise null. While other blocks
 * go on, the headline must still say so, and the time goes into a toast.
 */
export const useSuccess = () => {
	const inView = useInView()
	const blocks = useSelector(selectBlocks)
	const wereLocked = useRef([])
	const [text, setText] = useState(null)
	if (text && (!inView || blocks.some(isBlocking))) setText(null)

	useEffect(() => {
		if (!inView) return
		const ended = blocks.filter(
			(block) => wereLocked.current.includes(block.id) && !isLocked(block) && hasJustEndedWell(block),
		)
		wereLocked.current = blocks.filter(isLocked).map(({ id }) => id)
		const show = blocks.some(isBlocking) ? showToast : setText
		if (ended.length > 0) show(focusedText(ended))
	}, [inView, blocks])

	useEffect(() => (text ? setTimer(SHOWN_SECONDS, () => setText(null)) : undefined), [text])

	return text
}
