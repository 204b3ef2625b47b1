import { StyleSheet, View } from 'react-native'
import Animated from 'react-native-reanimated'

import { CORNER, SPACE } from '../theme/metrics'
import { useTheme } from '../theme/useTheme'

import Card from './basics/Card'
import Stack from './basics/Stack'
import { useLoopsAllowed } from './useLoopsAllowed'

const BREATHING = {
	animationName: { to: { opacity: 0.4 } },
	animationDuration: 700,
	animationDirection: 'alternate',
	animationIterationCount: 'infinite',
}

/** Stands in for rows that are still being read. */
const Skeleton = ({ label = 'Loading', rows = 3 }) => {
	const fill = { backgroundColor: useTheme().colors.well }
	const breathing = useLoopsAllowed() && BREATHING
	return (
		<Card accessible role="progressbar" aria-label={label}>
			<Animated.View style={[styles.rows, breathing]}>
				{Array.from({ length: rows }, (_, index) => (
					<Stack key={index} row>
						<View style={[styles.circle, fill]} />
						<Stack gap="sm">
							<View style={[styles.title, fill]} />
							<View style={[styles.caption, fill]} />
						</Stack>
					</Stack>
				))}
			</Animated.View>
		</Card>
	)
}

const styles = StyleSheet.create({
	rows: { gap: SPACE.lg },
	circle: { ...CORNER.round, width: 40, height: 40 },
	title: { ...CORNER.round, width: 130, height: 14 },
	caption: { ...CORNER.round, width: 80, height: 10 },
})

export default Skeleton
