import { Sheet } from '@Components/Sheet';
import { SheetBackdrop } from '@Components/SheetBackdrop';
import { Spinner } from '@Components/Spinner';
import { useAppContext } from '@Contexts/contexts';
import { listStatementGetters } from '@Database/preparedStatements';
import { getPlanRange } from '@Domain/Plan/block';
import { buildDayPlan } from '@Domain/Plan/Rebuild/buildDayPlan';
import { padRange } from '@Domain/Time/localDate';
import { zodResolver } from '@hookform/resolvers/zod';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { MoodSheet } from '@Screens/CheckIn/MoodSheet';
import { IntakeSheet } from '@Screens/Intake/IntakeSheet';
import { BlockSheet } from '@Screens/Plan/BlockEdit/BlockSheet';
import { TaskSheet } from '@Screens/Tasks/TaskSheet';
import type { AppContext } from '@UseCases/context';
import { getToday } from '@UseCases/Day/currentDay';
import { listHabitViews } from '@UseCases/Habits/readHabits';
import { listCorrelations } from '@UseCases/Insights/readSeries';
import { listBlocks } from '@UseCases/Plan/readSchedule';
import { rebuildDay } from '@UseCases/Plan/rebuildDay';
import { readFeatureAccess } from '@UseCases/Premium/entitlementCache';
import { readTaskGroups } from '@UseCases/Tasks/readTaskGroups';
import { attempt, chunk } from 'es-toolkit';
import { useEffect } from 'react';
import { createFormControl } from 'react-hook-form';

import { AddSheet } from './AddSheet';
import type { TabParams } from './routeParams';
import { SCREEN_LOADERS } from './screenLoaders';

/** With inline requires, reading an import evaluates its module. */
const MODULE_LOADERS = [
  () => [SheetBackdrop, Sheet, Spinner],
  () => [createFormControl(), zodResolver],
  () => [AddSheet, MoodSheet, BlockSheet],
  () => [IntakeSheet, TaskSheet],
  () => [rebuildDay, buildDayPlan],
  ...Object.values(SCREEN_LOADERS),
];

/** A quick log right after start-up should not have to share the thread. */
const LATE_PRELOAD_DELAY_MS = 2500;
const STATEMENTS_PER_TASK = 10;

/** Runs one task in each idle period. Returns a function that cancels the remaining tasks. */
function runWhenIdle(tasks: (() => unknown)[]): () => void {
  let handle = requestIdleCallback(runNextTask);
  function runNextTask() {
    tasks.shift()?.();
    if (tasks.length > 0) handle = requestIdleCallback(runNextTask);
  }
  return () => cancelIdleCallback(handle);
}

/**
 * Prepares the statements, and fills the read cache for the screens that read the most rows. An
 * error is left for the screen to report when it repeats the read.
 */
function listDatabaseTasks(context: AppContext): (() => unknown)[] {
  const tasks: (() => unknown)[] = [
    ...chunk(listStatementGetters(), STATEMENTS_PER_TASK).map(
      (getters) => () => getters.forEach((getStatement) => getStatement(context.database)),
    ),
    () => listBlocks(context, padRange(getPlanRange(getToday(context)), 1)),
    () => readTaskGroups(context),
    () => listHabitViews(context),
    () => readFeatureAccess(context).hasDeepAnalytics && listCorrelations(context),
  ];
  return tasks.map((task) => () => attempt(task));
}

/** Mounts Plan right after start-up, and later the other tabs, the data and the remaining code. */
export function useIdlePreload(navigation: BottomTabBarProps['navigation']): void {
  const context = useAppContext();
  useEffect(() => {
    function preloadTab(name: keyof TabParams) {
      // Preloading an open screen would reset its params.
      const { routeNames, index } = navigation.getState();
      if (routeNames[index] !== name) navigation.preload(name);
    }

    const cancelers = [runWhenIdle([() => preloadTab('Plan')])];
    const lateTasks = [
      () => preloadTab('More'),
      () => preloadTab('Focus'),
      ...listDatabaseTasks(context),
      ...MODULE_LOADERS,
    ];
    const timeout = setTimeout(() => cancelers.push(runWhenIdle(lateTasks)), LATE_PRELOAD_DELAY_MS);
    return () => {
      clearTimeout(timeout);
      cancelers.forEach((cancel) => cancel());
    };
  }, [context, navigation]);
}
