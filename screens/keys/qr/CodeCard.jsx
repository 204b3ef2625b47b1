import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useDispatch } from 'react-redux'

import { isActive, onActiveChange } from '../../../device/lifecycle'
import { useInView } from '../../../hooks/useInView'
import { CORNER } from '../../../theme/metrics'
import { useTheme } from '../../../theme/useTheme'
import ErrorStrip from '../../../ui/ErrorStrip'

import KeyCode, { PAPER } from './KeyCode'

const SIDE = { ofHeight: 0.33, most: 270 }
// The code's width, quiet zone included. A multiple of it keeps the edges sharp.
const MODULES = 45

/**
 * The code on screen. It is blank from the moment that anything covers the app until `guard` has passed again, or the
 * app switcher would still show it after a schedule has started.
 */
const CodeCard = ({ text, guard }) => {
	const dispatch = useDispatch()
	const { colors } = useTheme()
	const { height } = useWindowDimensions()
	const active = useSyncExternalStore(onActiveChange, isActive)
	const inView = useInView() && active
	const [check, setCheck] = useState({})
	const ask = useEffectEvent(() => dispatch(guard))

	useEffect(() => {
		if (!inView) return
		let wanted = true
		ask().then(
			() => wanted && setCheck({ passed: true }),
			(error) => wanted && setCheck({ error }),
		)
		return () => {
			wanted = false
			setCheck({})
		}
	}, [inView])

	if (check.error) return <ErrorStrip error={check.error} />

	const size = MODULES * Math.max(3, Math.floor(Math.min(SIDE.most, height * SIDE.ofHeight) / MODULES))
	const shown = text && inView && check.passed
	return (
		<View style={[styles.card, { borderColor: colors.border, backgroundColor: shown ? PAPER : colors.card }]}>
			{shown ? (
				<View testID="key-code" accessible role="img" aria-label="Your key code">
					<KeyCode text={text} size={size} />
				</View>
			) : (
				<View style={{ width: size, height: size }} />
			)}
		</View>
	)
}

const styles = StyleSheet.create({ card: { ...CORNER.button, alignSelf: 'center', padding: 5, borderWidth: 1 } })

export default CodeCard
