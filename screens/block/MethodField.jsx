import Field from '../../ui/basics/Field'
import OptionCard from '../../ui/OptionCard'
import RadioGroup from '../../ui/RadioGroup'
import { METHOD_VIEWS } from '../keys/methodViews'

import { offeredMethods } from './useBlockForm'

const LABEL = 'Unlock method'

/** @param {string} [props.savedMethod] The method that the block has now. */
const MethodField = ({ method, savedMethod, onChange }) => (
	<Field
		label={LABEL}
		hint={savedMethod && savedMethod !== method ? 'The present key works until you save the new one.' : undefined}
	>
		<RadioGroup label={LABEL}>
			{offeredMethods().map((option) => {
				const { title, icon, summary } = METHOD_VIEWS[option]
				return (
					<OptionCard
						key={option}
						title={title}
						icon={icon}
						caption={summary}
						checked={option === method}
						onPress={() => onChange(option)}
					/>
				)
			})}
		</RadioGroup>
	</Field>
)

export default MethodField
