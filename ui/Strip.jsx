import { StyleSheet, View } from 'react-native'

import { CORNER, SPACE } from '../theme/metrics'
import { useTheme } from '../theme/useTheme'

import { useAnnouncement } from './announce'
import Icon from './basics/Icon'
import Text from './basics/Text'
import TextLink from './basics/TextLink'

const ICONS = {
	accent: 'circle-info',
	soft: 'circle-info',
	warning: 'triangle-exclamation',
	danger: 'circle-exclamation',
	success: 'circle-check',
}

/**
 * A sentence or two on a tint. A `danger` strip is an alert, and is read out when it appears.
 *
 * @param {{ title: string, onPress: Function }} [props.action]
 */
const Strip = ({ message, tone = 'accent', icon = ICONS[tone], action, style, ...rest }) => {
	const { tint } = useTheme()
	const alert = tone === 'danger'
	useAnnouncement(alert && message)
	return (
		<View style={[styles.strip, { backgroundColor: tint(tone, 'strip') }, style]} {...rest}>
			<Icon name={icon} size={14} tone={tone} style={styles.icon} />
			<View style={styles.words}>
				<Text role={alert ? 'alert' : undefined} variant="caption">
					{message}
				</Text>
				{action && <TextLink tone={tone} style={styles.action} {...action} />}
			</View>
		</View>
	)
}

const styles = StyleSheet.create({
	strip: { ...CORNER.field, alignSelf: 'stretch', flexDirection: 'row', gap: 10, padding: SPACE.md },
	icon: { marginTop: 3, minWidth: 16, textAlign: 'center', alignSelf: 'flex-start' },
	words: { flex: 1 },
	action: { marginTop: -SPACE.xs, marginBottom: -SPACE.md },
})

export default Strip
