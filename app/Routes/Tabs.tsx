import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { FocusScreen } from '@Screens/Focus/FocusScreen';
import { HomeScreen } from '@Screens/Home/HomeScreen';
import { MoreScreen } from '@Screens/More/MoreScreen';
import { PlanScreen } from '@Screens/Plan/PlanScreen';

import type { TabParams } from './routeParams';
import { TabBar } from './TabBar';
import { TabScene } from './TabScene';

const Tab = createBottomTabNavigator<TabParams>();

export function Tabs() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Home" getComponent={() => HomeScreen} />
      <Tab.Screen name="Plan" getComponent={() => PlanScreen} />
      <Tab.Screen name="Focus" getComponent={() => FocusScreen} />
      <Tab.Screen name="More" getComponent={() => MoreScreen} />
    </Tab.Navigator>
  );
}
