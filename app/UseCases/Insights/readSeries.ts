import { checkInRepository } from '@Database/Repositories/checkInRepository';
import { dailyScoreRepository } from '@Database/Repositories/dailyScoreRepository';
import { healthDailyRepository } from '@Database/Repositories/healthDailyRepository';
import { intakeLogRepository } from '@Database/Repositories/intakeLogRepository';
import { moodLogRepository } from '@Database/Repositories/moodLogRepository';
import {
  correlateSeries,
  CORRELATION_PAIRS,
  type CorrelationMetric,
} from '@Domain/Insights/correlation';
import {
  averageSeries,
  createScoreSeries,
  createSeries,
  type DailyValue,
  SCORE_METRICS,
} from '@Domain/Insights/series';
import { getSleepMin } from '@Domain/Scores/recovery';
import { type DateRange, getTrailingRange, indexByDate, listDates } from '@Domain/Time/localDate';
import type { AppContext } from '@UseCases/context';
import { getToday } from '@UseCases/Day/currentDay';
import { getFirstUnfinishedDate } from '@UseCases/Shutdown/closeDay';
import { mean } from 'es-toolkit';

export const FREE_ANALYTICS_DAY_COUNT = 7;
export const DEEP_ANALYTICS_DAY_COUNT = 90;

export function listScoreSeries(context: AppContext, dayCount: number) {
  const range = getTrailingRange(getToday(context), dayCount);
  const dates = listDates(range);
  const scores = dailyScoreRepository.listInRange(context.database, range);
  const firstUnfinishedDate = getFirstUnfinishedDate(context);
  return SCORE_METRICS.map((metric) => {
    const series = createScoreSeries(dates, scores, metric);
    // Integrity and focus grow through the day, so an unfinished day counts only when it is alone.
    const finalValues = series.filter(
      ({ date }) => metric === 'bodyBattery' || date < firstUnfinishedDate,
    );
    return { metric, series, average: averageSeries(finalValues) ?? averageSeries(series) };
  });
}

/** A day's energy is the mean of its ratings. Its caffeine is a gap unless some drink was logged. */
export function readBodySeries(
  { database }: AppContext,
  range: DateRange,
): Record<CorrelationMetric, DailyValue[]> {
  const dates = listDates(range);
  const healthRows = healthDailyRepository.listInRange(database, range);
  const getHealth = indexByDate(healthRows);
  const getCheckIns = indexByDate(checkInRepository.listInRange(database, range));
  const getMoodLogs = indexByDate(moodLogRepository.listInRange(database, range));
  return {
    hrvMs: createSeries(dates, healthRows, ({ hrvMs }) => hrvMs),
    caffeineMg: createSeries(
      dates,
      intakeLogRepository.sumCaffeineByDate(database, range),
      ({ caffeineMg }) => caffeineMg,
    ),
    sleepMin: dates.map((date) => ({
      date,
      value: getSleepMin({
        health: getHealth(date).at(0) ?? null,
        checkIn: getCheckIns(date).at(0) ?? null,
      }),
    })),
    energy: dates.map((date) => {
      const ratings = [...getCheckIns(date), ...getMoodLogs(date)].flatMap(
        ({ energy }) => energy ?? [],
      );
      return { date, value: ratings.length > 0 ? mean(ratings) : null };
    }),
  };
}

export function listCorrelations(context: AppContext) {
  const series = readBodySeries(
    context,
    getTrailingRange(getToday(context), DEEP_ANALYTICS_DAY_COUNT),
  );
  return CORRELATION_PAIRS.map((pair) => ({
    ...pair,
    ...correlateSeries(series[pair.x], series[pair.y], pair.lagDays),
  }));
}

export type CorrelationView = ReturnType<typeof listCorrelations>[number];
