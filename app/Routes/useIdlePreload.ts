import { zodResolver } from '@hookform/resolvers/zod';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

/** Mounts the other tabs and loads the form library, one in each idle period after start-up. */
export function useIdlePreload(navigation: BottomTabBarProps['navigation']): void {
  useEffect(() => {
    const preloadTasks = (['Plan', 'Focus', 'More'] as const).map((name) => () => {
      // Preloading an open screen would reset its params.
      const { routeNames, index } = navigation.getState();
      if (routeNames[index] !== name) navigation.preload(name);
    });

    // With inline requires, reading an import evaluates its module.
    const tasks = [...preloadTasks, () => useForm, () => zodResolver];
    let handle = requestIdleCallback(runNextTask);
    function runNextTask() {
      tasks.shift()?.();
      if (tasks.length > 0) handle = requestIdleCallback(runNextTask);
    }
    return () => cancelIdleCallback(handle);
  }, [navigation]);
}
