import { useLayoutEffect, useRef, useState, useSyncExternalStore } from 'react'
import { StyleSheet, View } from 'react-native'

import { coveredTap, coverLastTap, onTapChange, REACH } from '../helpers/lastTap'

const Cover = ({ tap }) => {
	const layer = useRef(null)
	const [corner, setCorner] = useState(null)
	// A tap's spot is in the window, which the preview's phone does not fill.
	useLayoutEffect(() => setCorner(layer.current.getBoundingClientRect()), [tap])
	return (
		<View ref={layer} aria-hidden style={styles.layer}>
			{corner && (
				<View
					testID="tap-cover"
					collapsable={false}
					style={[styles.cover, { left: tap.x - corner.x - REACH, top: tap.y - corner.y - REACH }]}
				/>
			)}
		</View>
	)
}

/**
 * An unseen patch over the button that was just tapped, which takes the second tap of a double tap. It goes last in
 * the app's root, and in each Modal, since those lie above the root.
 */
const TapCover = () => {
	const tap = useSyncExternalStore(onTapChange, coveredTap)
	// Even a switch's second tap must not answer the dialog that its first one opened.
	useLayoutEffect(coverLastTap, [])
	return tap && <Cover tap={tap} />
}

const styles = StyleSheet.create({
	layer: { position: 'absolute', inset: 0, zIndex: 2, overflow: 'hidden', pointerEvents: 'box-none' },
	cover: { position: 'absolute', width: 2 * REACH, height: 2 * REACH },
})

export default TapCover
