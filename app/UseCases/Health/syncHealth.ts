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

const runningSyncs = new WeakMap<AppContext, Promise<void>>();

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
  if (rows.length === 0 || !readSettings(context).healthLinked) return;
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

/** Reads the newest date first and stops at the first failure, keeping the dates read until then. */
async function readAndStoreRange(
  context: AppContext,
  reportState: (state: Partial<HealthSyncState>) => void,
): Promise<void> {
  const range = getSyncRange(context);
  const dates = listDates(range).reverse();
  const rows: HealthDaily[] = [];
  try {
    for (const [index, date] of dates.entries()) {
      if (!readSettings(context).healthLinked) return;
      reportState({ status: 'syncing', syncedDayCount: index, dayCount: dates.length });
      const samples = await rejectAfterTimeout(context.health.getDay(date), QUERY_TIMEOUT_MS);
      const row =
        samples && summarizeSamples(samples, getDayFrame(context, date), getNowTimestamp(context));
      if (row) rows.push(row);
    }
  } finally {
    storeRows(context, rows, range);
  }
  context.store.dispatch(
    flagsSlice.actions.setFlags({ lastHealthSyncMs: context.clock.getNowMs() }),
  );
}

/** Runs one sync at a time. A failure is reported in the store and retried by the next call. */
export function syncHealth(context: AppContext): Promise<void> {
  if (!readSettings(context).healthLinked) return Promise.resolve();
  const reportState = (state: Partial<HealthSyncState>) => {
    context.store.dispatch(deviceSlice.actions.updateHealthSync(state));
  };
  const sync =
    runningSyncs.get(context) ??
    readAndStoreRange(context, reportState)
      .then(() => reportState({ status: 'idle' }))
      .catch(() => reportState({ status: 'failed' }))
      .finally(() => runningSyncs.delete(context));
  runningSyncs.set(context, sync);
  return sync;
}
