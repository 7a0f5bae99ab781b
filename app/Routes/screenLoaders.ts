import { AnalyticsScreen } from '@Screens/Analytics/AnalyticsScreen';
import { AutopilotScreen } from '@Screens/Autopilot/AutopilotScreen';
import { CheckInScreen } from '@Screens/CheckIn/CheckInScreen';
import { ExportScreen } from '@Screens/Data/ExportScreen';
import { EnergyTwinScreen } from '@Screens/EnergyTwin/EnergyTwinScreen';
import { ExperimentScreen } from '@Screens/Experiments/ExperimentScreen';
import { ExperimentsScreen } from '@Screens/Experiments/ExperimentsScreen';
import { HabitScreen } from '@Screens/Habits/HabitScreen';
import { HabitsScreen } from '@Screens/Habits/HabitsScreen';
import { HealthScreen } from '@Screens/Health/HealthScreen';
import { IntakeScreen } from '@Screens/Intake/IntakeScreen';
import { PaywallScreen } from '@Screens/Paywall/PaywallScreen';
import { PulseScreen } from '@Screens/Pulse/PulseScreen';
import { AboutScreen } from '@Screens/Settings/AboutScreen';
import { CalendarsScreen } from '@Screens/Settings/CalendarsScreen';
import { SettingsScreen } from '@Screens/Settings/SettingsScreen';
import { ShutdownScreen } from '@Screens/Shutdown/ShutdownScreen';
import { TasksScreen } from '@Screens/Tasks/TasksScreen';
import { VisionBoardScreen } from '@Screens/VisionBoard/VisionBoardScreen';
import { WeeklyReviewScreen } from '@Screens/WeeklyReview/WeeklyReviewScreen';

/** The screens that open above the tabs. With inline requires, a call evaluates that module. */
export const SCREEN_LOADERS = {
  About: () => AboutScreen,
  Analytics: () => AnalyticsScreen,
  Autopilot: () => AutopilotScreen,
  Calendars: () => CalendarsScreen,
  CheckIn: () => CheckInScreen,
  EnergyTwin: () => EnergyTwinScreen,
  Experiment: () => ExperimentScreen,
  Experiments: () => ExperimentsScreen,
  Export: () => ExportScreen,
  Habit: () => HabitScreen,
  Habits: () => HabitsScreen,
  Health: () => HealthScreen,
  Intake: () => IntakeScreen,
  Paywall: () => PaywallScreen,
  Pulse: () => PulseScreen,
  Settings: () => SettingsScreen,
  Shutdown: () => ShutdownScreen,
  Tasks: () => TasksScreen,
  VisionBoard: () => VisionBoardScreen,
  WeeklyReview: () => WeeklyReviewScreen,
};
