import { View } from 'react-native'

import { useScanner } from '../useScanner'

const CodeCamera = (props) => {
	useScanner(props)
	return <View testID="camera" style={props.style} />
}

export default CodeCamera
