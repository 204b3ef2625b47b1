import { StyleSheet } from 'react-native'

import { TYPE } from '../../theme/type'

import Icon from './Icon'

/** An icon that leads a caption. It grows with the text, so it stays level with the first line at any size. */
const LineIcon = (props) => <Icon size={14} grows style={styles.icon} {...props} />

const styles = StyleSheet.create({
	icon: { alignSelf: 'flex-start', minWidth: 16, lineHeight: TYPE.caption.lineHeight, textAlign: 'center' },
})

export default LineIcon
