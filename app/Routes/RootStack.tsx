import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AnalyticsScreen } from '@Screens/Analytics/AnalyticsScreen';
import { AutopilotScreen } from '@Screens/Autopilot/AutopilotScreen';
import { CheckInScreen } from '@Screens/CheckIn/CheckInScreen';
import { ExportScreen } from '@Screens/Data/ExportScreen';
import { ImportScreen } from '@Screens/Data/ImportScreen';
import { EnergyTwinScreen } from '@Screens/EnergyTwin/EnergyTwinScreen';
import { ExperimentScreen } from '@Screens/Experiments/ExperimentScreen';
import { ExperimentsScreen } from '@Screens/Experiments/ExperimentsScreen';
import { HabitScreen } from '@Screens/Habits/HabitScreen';
import { HabitsScreen } from '@Screens/Habits/HabitsScreen';
import { HealthScreen } from '@Screens/Health/HealthScreen';
import { IntakeScreen } from '@Screens/Intake/IntakeScreen';
import { OnboardingScreen } from '@Screens/Onboarding/OnboardingScreen';
import { PaywallScreen } from '@Screens/Paywall/PaywallScreen';
import { PulseScreen } from '@Screens/Pulse/PulseScreen';
import { AboutScreen } from '@Screens/Settings/AboutScreen';
import { CalendarsScreen } from '@Screens/Settings/CalendarsScreen';
import { SettingsScreen } from '@Screens/Settings/SettingsScreen';
import { ShutdownScreen } from '@Screens/Shutdown/ShutdownScreen';
import { TasksScreen } from '@Screens/Tasks/TasksScreen';
import { VisionBoardScreen } from '@Screens/VisionBoard/VisionBoardScreen';
import { WeeklyReviewScreen } from '@Screens/WeeklyReview/WeeklyReviewScreen';

import type { StackParams } from './routeParams';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackParams>();

/** With `getComponent` and inline requires, a screen's code loads when it first opens. */
export function RootStack({ isOnboarded }: { isOnboarded: boolean }) {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
      {isOnboarded ? (
        <>
          <Stack.Screen name="Tabs" getComponent={() => Tabs} />
          <Stack.Screen name="About" getComponent={() => AboutScreen} />
          <Stack.Screen name="Analytics" getComponent={() => AnalyticsScreen} />
          <Stack.Screen name="Autopilot" getComponent={() => AutopilotScreen} />
          <Stack.Screen name="Calendars" getComponent={() => CalendarsScreen} />
          <Stack.Screen name="CheckIn" getComponent={() => CheckInScreen} />
          <Stack.Screen name="EnergyTwin" getComponent={() => EnergyTwinScreen} />
          <Stack.Screen name="Experiment" getComponent={() => ExperimentScreen} />
          <Stack.Screen name="Experiments" getComponent={() => ExperimentsScreen} />
          <Stack.Screen name="Export" getComponent={() => ExportScreen} />
          <Stack.Screen name="Habit" getComponent={() => HabitScreen} />
          <Stack.Screen name="Habits" getComponent={() => HabitsScreen} />
          <Stack.Screen name="Health" getComponent={() => HealthScreen} />
          <Stack.Screen name="Intake" getComponent={() => IntakeScreen} />
          <Stack.Screen name="Paywall" getComponent={() => PaywallScreen} />
          <Stack.Screen name="Pulse" getComponent={() => PulseScreen} />
          <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
          <Stack.Screen name="Shutdown" getComponent={() => ShutdownScreen} />
          <Stack.Screen name="Tasks" getComponent={() => TasksScreen} />
          <Stack.Screen name="VisionBoard" getComponent={() => VisionBoardScreen} />
          <Stack.Screen name="WeeklyReview" getComponent={() => WeeklyReviewScreen} />
        </>
      ) : (
        <Stack.Screen name="Onboarding" getComponent={() => OnboardingScreen} />
      )}
      <Stack.Screen name="Import" getComponent={() => ImportScreen} />
    </Stack.Navigator>
  );
}
