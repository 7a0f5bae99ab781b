import { noop } from 'es-toolkit';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { hasTimeZoneChanged } from './reloadOnTimeZoneChange';

const TASK_NAME = 'refresh-day';
const MINIMUM_INTERVAL_MIN = 60;

/** Call at module scope of the entry point: a background launch mounts no component. */
export function registerBackgroundRefresh(run: () => Promise<void>): void {
  defineTask(TASK_NAME, async () => {
    try {
      // After a time zone change, local times are wrong until the app reloads in the foreground.
      if (!hasTimeZoneChanged()) await run();
      return BackgroundTaskResult.Success;
    } catch {
      return BackgroundTaskResult.Failed;
    }
  });

  // The foreground refresh does the same work, and the next launch registers again.
  registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MIN }).catch(noop);
}
