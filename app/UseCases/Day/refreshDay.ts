import { SECOND_MS } from '@Domain/Time/units';
import { runAutopilot } from '@UseCases/Autopilot/runAutopilot';
import { syncCalendar } from '@UseCases/Calendar/syncCalendar';
import type { AppContext } from '@UseCases/context';
import { completeEndedExperiments } from '@UseCases/Experiments/editExperiments';
import { settleFocusSession } from '@UseCases/Focus/controlSession';
import { syncHealth } from '@UseCases/Health/syncHealth';
import { refreshEntitlement } from '@UseCases/Premium/entitlementCache';
import { rejectAfterTimeout } from '@UseCases/rejectAfterTimeout';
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

const ENTITLEMENT_TIMEOUT_MS = 5 * SECOND_MS;

/** Autopilot depends on the entitlement, and no screen is there to refresh it. */
export async function refreshInBackground(context: AppContext): Promise<void> {
  await Promise.allSettled([
    rejectAfterTimeout(refreshEntitlement(context), ENTITLEMENT_TIMEOUT_MS),
  ]);
  await refreshDay(context);
}
