import { Sheet } from '@Components/Sheet';
import { SheetBackdrop } from '@Components/SheetBackdrop';
import { Spinner } from '@Components/Spinner';
import { zodResolver } from '@hookform/resolvers/zod';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { MoodSheet } from '@Screens/CheckIn/MoodSheet';
import { BlockSheet } from '@Screens/Plan/BlockEdit/BlockSheet';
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
  ...Object.values(SCREEN_LOADERS),
];

/** A quick log right after start-up should not have to share the thread. */
const LATE_PRELOAD_DELAY_MS = 2500;

/** Runs one task in each idle period. Returns a function that cancels the remaining tasks. */
function runWhenIdle(tasks: (() => unknown)[]): () => void {
  let handle = requestIdleCallback(runNextTask);
  function runNextTask() {
    tasks.shift()?.();
    if (tasks.length > 0) handle = requestIdleCallback(runNextTask);
  }
  return () => cancelIdleCallback(handle);
}

/** Mounts Plan right after start-up, and later the other tabs and the remaining code. */
export function useIdlePreload(navigation: BottomTabBarProps['navigation']): void {
  useEffect(() => {
    function preloadTab(name: keyof TabParams) {
      // Preloading an open screen would reset its params.
      const { routeNames, index } = navigation.getState();
      if (routeNames[index] !== name) navigation.preload(name);
    }

    const cancelers = [runWhenIdle([() => preloadTab('Plan')])];
    const lateTasks = [() => preloadTab('More'), () => preloadTab('Focus'), ...MODULE_LOADERS];
    const timeout = setTimeout(() => cancelers.push(runWhenIdle(lateTasks)), LATE_PRELOAD_DELAY_MS);
    return () => {
      clearTimeout(timeout);
      cancelers.forEach((cancel) => cancel());
    };
  }, [navigation]);
}
