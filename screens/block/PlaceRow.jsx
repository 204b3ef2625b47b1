import { useNavigation } from '@react-navigation/native'

import { Route } from '../../routes'
import { formOf } from '../../rules/blocks/form'
import { hasKeys } from '../../rules/blocks/state'
import Row from '../../ui/Row'
import RowGroup from '../../ui/RowGroup'

const PlaceRow = ({ block }) => {
	const navigation = useNavigation()
	if (hasKeys(block)) return null
	return (
		<RowGroup>
			<Row
				icon="location-dot"
				title="Change place"
				onPress={() => navigation.navigate(Route.KEY_SETUP, { form: formOf(block) })}
			/>
		</RowGroup>
	)
}

export default PlaceRow
