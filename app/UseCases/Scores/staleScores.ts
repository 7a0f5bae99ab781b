import { invalidateAllTables } from '@Database/readCache';
import { getPlanRange } from '@Domain/Plan/block';
import {
  countDaysBetween,
  type DateRange,
  getEnclosingRange,
  getTrailingRange,
  type LocalDate,
  shiftDate,
} from '@Domain/Time/localDate';
import { flagsSlice } from '@Store/flagsSlice';
import { type AppContext, commitChanges } from '@UseCases/context';
import { getToday } from '@UseCases/Day/currentDay';

import { recalculateScores } from './recalculateScores';
/** Keeps one batch shorter than a few frames. */
const BATCH_DAY_COUNT = 14;

function getStaleRange({ store }: AppContext): DateRange | undefined {
  return store.getState().flags.staleScoreRange;
}

function setStaleRange({ store }: AppContext, staleScoreRange: DateRange | undefined): void {
  store.dispatch(flagsSlice.actions.setFlags({ staleScoreRange }));
}

function queueStaleRange(context: AppContext, range: DateRange): void {
  const queuedDates = Object.values(getStaleRange(context) ?? range);
  setStaleRange(context, getEnclosingRange([...queuedDates, ...Object.values(range)]));
  // The queue has to be on disk before the records change, in case the app is killed.
  void context.persistor.flush();
}

/**
 * Commits a `write` that changes the records of any date from `firstDate` on. It recalculates the
 * recent scores, and leaves older ones to `recalculateStaleScores`.
 */
export function commitHistoryChange(
  context: AppContext,
  firstDate: LocalDate,
  write: () => void,
): void {
  const recentRange = getPlanRange(getToday(context));
  if (firstDate < recentRange.firstDate)
    queueStaleRange(context, { firstDate, lastDate: shiftDate(recentRange.firstDate, -1) });
  commitChanges(context, () => {
    write();
    recalculateScores(context, recentRange);
  });
}

/** Recalculates the latest `maxDayCount` queued dates. Does nothing when the queue is empty. */
export function recalculateStaleScores(context: AppContext, maxDayCount = BATCH_DAY_COUNT): void {
  const staleRange = getStaleRange(context);
  if (staleRange === undefined) return;
  const { firstDate, lastDate } = staleRange;
  const isLastBatch = countDaysBetween(firstDate, lastDate) < maxDayCount;
  const batch = isLastBatch ? staleRange : getTrailingRange(lastDate, maxDayCount);

  commitChanges(context, () => recalculateScores(context, batch));
  // The batches have filled the read cache with dates that no screen shows.
  if (isLastBatch) invalidateAllTables(context.database);
  setStaleRange(
    context,
    isLastBatch ? undefined : { firstDate, lastDate: shiftDate(batch.firstDate, -1) },
  );
}
