import { runAutopilot } from '@UseCases/Autopilot/runAutopilot';
import { syncCalendar } from '@UseCases/Calendar/syncCalendar';
import type { AppContext } from '@UseCases/context';
import { completeEndedExperiments } from '@UseCases/Experiments/editExperiments';
import { settleFocusSession } from '@UseCases/Focus/controlSession';
import { syncHealth } from '@UseCases/Health/syncHealth';
import { reconcileReminders } from '@UseCases/Reminders/reconcileReminders';

/** Applies everything that depends only on the passing of time. Idempotent. */
export function advanceDay(context: AppContext): void {
  settleFocusSession(context);
  completeEndedExperiments(context);
  runAutopilot(context);
}

/** Brings the day up to date, on foreground and in the background task. Idempotent. */
export async function refreshDay(context: AppContext): Promise<void> {
  settleFocusSession(context);
  await Promise.all([syncCalendar(context), syncHealth(context)]);
  advanceDay(context);
  await reconcileReminders(context);
}
