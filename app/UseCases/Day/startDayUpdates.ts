import { MINUTE_MS } from '@Domain/Time/units';
import type { AppContext } from '@UseCases/context';
import { refreshEntitlement } from '@UseCases/Premium/entitlementCache';
import { reconcileReminders } from '@UseCases/Reminders/reconcileReminders';
import { recalculateStaleScores } from '@UseCases/Scores/staleScores';
import { debounce } from 'es-toolkit';

import { advanceDay, refreshDay } from './refreshDay';

/** Keeps the scheduling of reminders out of the frame that answers a tap. */
const RECONCILE_DELAY_MS = 400;
/** Lets the animation after a change end, and the reminders run between two batches. */
const STALE_SCORE_DELAY_MS = 500;

/** Runs the app's unprompted work until the returned function is called. */
export function startDayUpdates(
  context: AppContext,
  onError: (error: unknown) => void,
): () => void {
  const { billing, changes, clock, device } = context;
  const runUpdate = (update: (context: AppContext) => unknown) => {
    Promise.resolve(context).then(update).catch(onError);
  };
  const reconcileLater = debounce(() => runUpdate(reconcileReminders), RECONCILE_DELAY_MS);
  // Each batch notifies of its change, which schedules the next batch.
  const recalculateLater = debounce(
    () => requestIdleCallback(() => runUpdate(recalculateStaleScores)),
    STALE_SCORE_DELAY_MS,
  );
  const refreshAll = () => {
    recalculateLater();
    runUpdate(refreshEntitlement);
    runUpdate(refreshDay);
  };

  const unsubscribers = [
    reconcileLater.cancel,
    recalculateLater.cancel,
    changes.subscribe(reconcileLater),
    changes.subscribe(recalculateLater),
    billing.onEntitlementChange(() => runUpdate(refreshEntitlement)),
    clock.subscribeToTicks(MINUTE_MS, () => {
      changes.notify();
      runUpdate(advanceDay);
    }),
    device.subscribeToForeground((isForeground) => {
      // Timers stop in the background, so the reconciliation cannot wait for its delay.
      if (!isForeground) return runUpdate(reconcileReminders);
      changes.notify();
      refreshAll();
    }),
  ];
  refreshAll();
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
