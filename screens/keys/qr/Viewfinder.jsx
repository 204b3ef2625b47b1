import { useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { now } from '../../../device/clock'
import CodeCamera from '../../../device/CodeCamera'
import { CORNER, SPACE } from '../../../theme/metrics'
import { PALETTES } from '../../../theme/palettes'
import IconButton from '../../../ui/basics/IconButton'
import Shake from '../../../ui/basics/Shake'
import Stack from '../../../ui/basics/Stack'
import Text from '../../../ui/basics/Text'
import Strip from '../../../ui/Strip'
import { useWrongKey } from '../useWrongKey'

import ScanFrame from './ScanFrame'

/** A code is reported for each frame. It counts as shown afresh once it has been out of sight this long. */
const GONE_SECONDS = 2

const Viewfinder = ({ active, onScan, onError }) => {
	const [torch, setTorch] = useState(false)
	const [size, setSize] = useState(null)
	const { wrong, attempt } = useWrongKey(onScan)
	// By text, so that a wrong code never holds up the right one.
	const lastSeen = useRef(new Map())

	const onCode = (text) => {
		const at = now()
		const isHeldUp = Math.abs(at - lastSeen.current.get(text)) <= GONE_SECONDS
		lastSeen.current.set(text, at)
		if (!isHeldUp) attempt(text).catch(onError)
	}

	return (
		<Stack style={styles.grow}>
			<Shake count={wrong.count} style={styles.grow}>
				<View style={[styles.grow, styles.window]} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
					{active && <CodeCamera torch={torch} onCode={onCode} onError={onError} style={StyleSheet.absoluteFill} />}
					{size && <ScanFrame width={size.width} height={size.height} />}
					<IconButton
						icon="bolt"
						label="Torch"
						role="switch"
						aria-checked={torch}
						variant={torch ? 'main' : 'overlay'}
						onPress={() => setTorch(!torch)}
						style={styles.torch}
					/>
				</View>
			</Shake>
			{wrong.message ? (
				<Strip tone="danger" message={wrong.message} />
			) : (
				<Text tone="soft" center style={styles.hint}>
					Point the camera at your code.
				</Text>
			)}
		</Stack>
	)
}

const styles = StyleSheet.create({
	grow: { flexGrow: 1 },
	window: { ...CORNER.button, minHeight: 180, overflow: 'hidden', backgroundColor: PALETTES.dark.page },
	torch: { position: 'absolute', top: SPACE.sm, right: SPACE.sm },
	// As tall as the strip that replaces it, so that the frame stays put.
	hint: { paddingVertical: 10.5 },
})

export default Viewfinder
