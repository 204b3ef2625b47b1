import { StyleSheet } from 'react-native'

import { useLargeText } from '../../hooks/useLargeText'
import { SPACE } from '../../theme/metrics'
import { useTheme } from '../../theme/useTheme'

import Icon from './Icon'
import Press from './Press'
import Text from './Text'

/** Looks like an input and opens a picker. `label` names it; put it in a `Field` to show the label too. */
const FieldButton = ({ label, value, icon, ...rest }) => {
	const { field } = useTheme()
	const hasRoom = !useLargeText()
	return (
		<Press aria-label={`${label}, ${value}`} scaleTo={0.98} surfaceStyle={[field, styles.box]} {...rest}>
			<Text tabular>{value}</Text>
			{icon && hasRoom && <Icon name={icon} tone="soft" />}
		</Press>
	)
}

const styles = StyleSheet.create({
	box: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACE.sm },
})

export default FieldButton
