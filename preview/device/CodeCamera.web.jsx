import { StyleSheet, View } from 'react-native'

import Webcam from '../page/Webcam'
import { usePhone } from '../usePhone'
import { useScanner } from '../useScanner'

const CodeCamera = (props) => {
	const usesWebcam = usePhone(({ live }) => live.usesWebcam)
	useScanner(props)
	return (
		<View testID="camera" style={[styles.view, props.torch && styles.lit, props.style]}>
			{usesWebcam && <Webcam onCode={props.onCode} onGone={props.onGone} onError={props.onError} />}
		</View>
	)
}

const styles = StyleSheet.create({
	view: { backgroundColor: '#14161B', backgroundImage: 'radial-gradient(circle at 40% 35%, #343945, #14161B 75%)' },
	lit: { backgroundImage: 'radial-gradient(circle at 50% 45%, #6B6A60, #14161B 75%)' },
})

export default CodeCamera
