import QRCode from 'react-native-qrcode-svg'

export const PAPER = '#FFFFFF'
export const INK = '#000000'

// A key at level Q is 37 modules wide, and the standard asks for 4 clear ones round it.
const QUIET_ZONE = 4 / 37

/** Dark on white in any theme. `size` includes the quiet zone. */
const KeyCode = ({ text, size }) => (
	<QRCode value={text} size={size} ecl="Q" quietZone={size * QUIET_ZONE} color={INK} backgroundColor={PAPER} />
)

export default KeyCode
