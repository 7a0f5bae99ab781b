import type { LocalDate } from '@Domain/Time/localDate';
import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';
import type { PromptName } from '@Store/flagsSlice';

export type TabParams = {
  Home: undefined;
  /** Without a date, Plan shows today. */
  Plan: { date?: LocalDate } | undefined;
  Focus: undefined;
  More: undefined;
};

export type StackParams = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  About: undefined;
  Analytics: undefined;
  Autopilot: undefined;
  Calendars: undefined;
  CheckIn: undefined;
  EnergyTwin: undefined;
  Experiment: { experimentId: string };
  Experiments: undefined;
  Export: undefined;
  Habit: { habitId: string };
  Habits: undefined;
  Health: undefined;
  Import: undefined;
  Intake: undefined;
  Paywall: { source: PromptName } | undefined;
  Pulse: undefined;
  Settings: undefined;
  Shutdown: undefined;
  Tasks: undefined;
  VisionBoard: undefined;
  WeeklyReview: undefined;
};

export interface ScreenRouteProps<Name extends keyof (StackParams & TabParams)> {
  route: RouteProp<StackParams & TabParams, Name>;
}

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends StackParams {}
  }
}
