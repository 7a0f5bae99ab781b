import { healthDailyRepository } from '@Database/Repositories/healthDailyRepository';
import { BASELINE_DAY_COUNT, type HealthDaily } from '@Domain/Health/healthDaily';
import { mergeHealthDaily, summarizeSamples } from '@Domain/Health/summarizeSamples';
import { getDateOfInstant } from '@Domain/Time/dayFrame';
import {
  countDaysBetween,
  type DateRange,
  getTrailingRange,
  listDates,
} from '@Domain/Time/localDate';
import { SECOND_MS } from '@Domain/Time/units';
import { deviceSlice, type HealthSyncState } from '@Store/deviceSlice';
import { flagsSlice } from '@Store/flagsSlice';
import { type AppContext, commitChanges } from '@UseCases/context';
import { getDayFrame, getNowTimestamp, getToday } from '@UseCases/Day/currentDay';
import { rejectAfterTimeout } from '@UseCases/rejectAfterTimeout';
import { recalculateScores } from '@UseCases/Scores/recalculateScores';
import { readSettings } from '@UseCases/Settings/readSettings';

const QUERY_TIMEOUT_MS = 10 * SECOND_MS;
/** Watches deliver late, so yesterday is always read again. */
const MIN_SYNC_DAY_COUNT = 2;

const runningSyncs = new WeakMap<
  AppContext,
  { promise: Promise<void>; controller: AbortController }
>();

function getSyncRange(context: AppContext): DateRange {
  const today = getToday(context);
  const backfillRange = getTrailingRange(today, BASELINE_DAY_COUNT);
  const { lastHealthSyncMs } = context.store.getState().flags;
  if (lastHealthSyncMs === null) return backfillRange;
  const lastSyncDate = getDateOfInstant(
    lastHealthSyncMs,
    readSettings(context),
    context.clock.getTimeZone(),
  );
  // iOS hides a denial behind empty results, so the backfill repeats until a value has arrived.
  const hasData = healthDailyRepository.listInRange(context.database, backfillRange).length > 0;
  const minDayCount = hasData ? MIN_SYNC_DAY_COUNT : BASELINE_DAY_COUNT;
  return getTrailingRange(today, Math.max(minDayCount, countDaysBetween(lastSyncDate, today) + 1));
}

function storeRows(context: AppContext, rows: HealthDaily[], range: DateRange): void {
  const { database } = context;
  if (rows.length === 0) return;
  commitChanges(context, () => {
    for (const row of rows) {
      healthDailyRepository.save(
        database,
        mergeHealthDaily(healthDailyRepository.findByDate(database, row.date), row),
      );
    }
    recalculateScores(context, range);
  });
}

function reportState(context: AppContext, state: Partial<HealthSyncState>): void {
  context.store.dispatch(deviceSlice.actions.updateHealthSync(state));
}

/** Reads the newest date first and stops at the first failure, keeping the dates read until then. */
async function readAndStoreRange(context: AppContext, signal: AbortSignal): Promise<void> {
  const isCancelled = () => signal.aborted || !readSettings(context).healthLinked;
  const range = getSyncRange(context);
  const dates = listDates(range).reverse();
  const rows: HealthDaily[] = [];
  try {
    for (const [index, date] of dates.entries()) {
      reportState(context, { status: 'syncing', syncedDayCount: index, dayCount: dates.length });
      const samples = await rejectAfterTimeout(context.health.getDay(date), QUERY_TIMEOUT_MS);
      if (isCancelled()) return;
      const row =
        samples && summarizeSamples(samples, getDayFrame(context, date), getNowTimestamp(context));
      if (row) rows.push(row);
    }
  } finally {
    if (!isCancelled()) storeRows(context, rows, range);
  }
  context.store.dispatch(
    flagsSlice.actions.setFlags({ lastHealthSyncMs: context.clock.getNowMs() }),
  );
}

/** Runs one sync at a time. A failure is reported in the store and retried by the next call. */
export function syncHealth(context: AppContext): Promise<void> {
  if (!readSettings(context).healthLinked) return Promise.resolve();
  const runningSync = runningSyncs.get(context);
  if (runningSync) return runningSync.promise;

  const controller = new AbortController();
  const finishSync = (status: HealthSyncState['status']) => {
    if (controller.signal.aborted) return;
    runningSyncs.delete(context);
    reportState(context, { status });
  };
  const promise = readAndStoreRange(context, controller.signal).then(
    () => finishSync('idle'),
    () => finishSync('failed'),
  );
  runningSyncs.set(context, { promise, controller });
  return promise;
}

/** Discards the results of a running sync, so that the next call to `syncHealth` starts a new one. */
export function cancelHealthSync(context: AppContext): void {
  runningSyncs.get(context)?.controller.abort();
  runningSyncs.delete(context);
  reportState(context, { status: 'idle' });
}
