import { healthDailyRepository } from '@Database/Repositories/healthDailyRepository';
import { BASELINE_DAY_COUNT, HEALTH_METRICS } from '@Domain/Health/healthDaily';
import { createSeries } from '@Domain/Insights/series';
import { getTrailingRange, listDates } from '@Domain/Time/localDate';
import type { AppContext } from '@UseCases/context';
import { getToday } from '@UseCases/Day/currentDay';
import { readDayRecords } from '@UseCases/Scores/readDayRecords';
import { readSettings } from '@UseCases/Settings/readSettings';

/** `awaitingData` shows as "Not linked": on iOS a denial cannot be told from missing data. */
export function readHealthLinkStatus(context: AppContext): 'notLinked' | 'awaitingData' | 'linked' {
  if (!readSettings(context).healthLinked) return 'notLinked';
  const range = getTrailingRange(getToday(context), BASELINE_DAY_COUNT);
  return healthDailyRepository.listInRange(context.database, range).length > 0
    ? 'linked'
    : 'awaitingData';
}

export function readHealthHistory(context: AppContext) {
  const range = getTrailingRange(getToday(context), BASELINE_DAY_COUNT);
  const rows = healthDailyRepository.listInRange(context.database, range);
  const dates = listDates(range);
  return {
    recovery: readDayRecords(context).recovery,
    metrics: HEALTH_METRICS.map((metric) => ({
      metric,
      series: createSeries(dates, rows, (row) => row[metric]),
    })),
  };
}
