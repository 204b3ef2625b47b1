import RangeSlider from '../../device/RangeSlider'
import { RADIUS_M } from '../../rules/places/edit'
import { useTheme } from '../../theme/useTheme'
import Field from '../../ui/basics/Field'
import Text from '../../ui/basics/Text'
import Strip from '../../ui/Strip'

import { distanceText } from './distanceText'

const STEP_M = 10
const RELIABLE_M = 150

const RadiusField = ({ radius, onChange }) => {
	const { colors } = useTheme()
	return (
		<Field
			label="Radius"
			aside={
				<Text variant="label" tabular>
					{distanceText(radius)}
				</Text>
			}
		>
			<RangeSlider
				label="Radius"
				value={radius}
				valueText={`${radius} metres`}
				min={RADIUS_M.min}
				max={RADIUS_M.max}
				step={STEP_M}
				onChange={onChange}
				color={colors.fill.accent}
				trackColor={colors.border}
			/>
			{radius < RELIABLE_M && (
				<Strip
					urgent
					tone="warning"
					message={`iOS notices small circles late. Below ${RELIABLE_M} m, you may be well on your way before it starts.`}
				/>
			)}
		</Field>
	)
}

export default RadiusField
