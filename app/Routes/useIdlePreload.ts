import BottomSheet from '@gorhom/bottom-sheet';
import { zodResolver } from '@hookform/resolvers/zod';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

/** Mounts Plan and loads the form and sheet libraries, one in each idle period after start-up. */
export function useIdlePreload(navigation: BottomTabBarProps['navigation']): void {
  useEffect(() => {
    function preloadPlan() {
      // Preloading an open screen would reset its params.
      const { routeNames, index } = navigation.getState();
      if (routeNames[index] !== 'Plan') navigation.preload('Plan');
    }

    // With inline requires, reading an import evaluates its module.
    const tasks = [preloadPlan, () => BottomSheet, () => useForm, () => zodResolver];
    let handle = requestIdleCallback(runNextTask);
    function runNextTask() {
      tasks.shift()?.();
      if (tasks.length > 0) handle = requestIdleCallback(runNextTask);
    }
    return () => cancelIdleCallback(handle);
  }, [navigation]);
}
