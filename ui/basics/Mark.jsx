import Svg, { Path } from 'react-native-svg'

import mark from '../../assets/mark.json'

/** The app's mark: a key whose bow is an app's tile. */
const Mark = ({ size, color }) => (
	<Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
		<Path d={mark.path} fill="none" stroke={color} strokeWidth={mark.strokeWidth} strokeLinecap="round" />
	</Svg>
)

export default Mark
