import type { DailyScore } from '@Domain/Scores/dailyScore';
import type { LocalDate } from '@Domain/Time/localDate';
import { mean } from 'es-toolkit';

/** `value` is null on a day without data. */
export interface DailyValue {
  date: LocalDate;
  value: number | null;
}

export const SCORE_METRICS = ['bodyBattery', 'integrity', 'focusMin'] as const;
export type ScoreMetric = (typeof SCORE_METRICS)[number];

export function createSeries<Row extends { date: LocalDate }>(
  dates: LocalDate[],
  rows: Row[],
  getValue: (row: Row) => number | null,
): DailyValue[] {
  const valuesByDate = new Map(rows.map((row) => [row.date, getValue(row)]));
  return dates.map((date) => ({ date, value: valuesByDate.get(date) ?? null }));
}

export function createScoreSeries(
  dates: LocalDate[],
  scores: DailyScore[],
  metric: ScoreMetric,
): DailyValue[] {
  return createSeries(dates, scores, (score) =>
    metric === 'bodyBattery' || score.hasActivity ? score[metric] : null,
  );
}

export function listValues(series: DailyValue[]): number[] {
  return series.flatMap(({ value }) => value ?? []);
}

export function averageSeries(series: DailyValue[]): number | null {
  const values = listValues(series);
  return values.length > 0 ? mean(values) : null;
}

/** Returns for each day with a value the average of the week that ends on it. */
export function listWeeklyAverages(series: DailyValue[]): (number | null)[] {
  return series.map(({ value }, index) =>
    value === null ? null : averageSeries(series.slice(Math.max(0, index - 6), index + 1)),
  );
}
