import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { enableScreens, screensEnabled } from 'react-native-screens'

import { haptic } from '../device/haptics'
import { Route } from '../routes'
import { TYPE } from '../theme/type'
import { useTheme } from '../theme/useTheme'
import Icon from '../ui/basics/Icon'

import Home from './home/Home'
import { guardScreen } from './launch/guardScreen'
import Schedules from './schedules/Schedules'
import Settings from './settings/Settings'
import Stats from './stats/Stats'

// Already so on iOS. In a browser, inactive tabs would otherwise stay on the page and in the tab order.
if (!screensEnabled()) enableScreens()

const { Navigator, Screen } = createBottomTabNavigator()

const BAR_HEIGHT = 60
const LISTENERS = { tabPress: () => haptic('tap') }

const tab = (name, icon, getComponent) => ({
	name,
	getComponent,
	options: {
		tabBarAccessibilityLabel: name,
		tabBarIcon: ({ focused }) => <Icon name={icon} size={20} tone={focused ? 'accent' : 'soft'} />,
	},
})

const TABS = [
	tab(Route.HOME, 'house', () => Home),
	tab(Route.SCHEDULES, 'calendar-days', () => Schedules),
	tab(Route.STATS, 'chart-simple', () => Stats),
	tab(Route.SETTINGS, 'gear', () => Settings),
]

const Tabs = () => {
	const { colors } = useTheme()
	const { bottom } = useSafeAreaInsets()
	const options = {
		headerShown: false,
		tabBarInactiveTintColor: colors.text.soft,
		tabBarLabelPosition: 'below-icon',
		// As in iOS's own bar, where a long press shows the label large.
		tabBarAllowFontScaling: false,
		tabBarLabelStyle: TYPE.small,
		tabBarStyle: { height: BAR_HEIGHT + bottom, paddingTop: 2, borderTopWidth: 1 },
	}
	return (
		<Navigator screenOptions={options} screenListeners={LISTENERS} screenLayout={guardScreen}>
			{TABS.map((screen) => (
				<Screen key={screen.name} {...screen} />
			))}
		</Navigator>
	)
}

export default Tabs
