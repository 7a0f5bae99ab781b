import type { Habit, HabitLog } from '@Domain/Habits/habit';
import { calculateCompletionPercent } from '@Domain/Habits/habitProgress';
import type { DailyScore } from '@Domain/Scores/dailyScore';
import { type DateRange, listDates, type LocalDate } from '@Domain/Time/localDate';
import { maxBy, sumBy } from 'es-toolkit';

import { averageSeries, createScoreSeries, type DailyValue } from './series';

interface WeekRecords {
  range: DateRange;
  scores: DailyScore[];
  habits: Habit[];
  habitLogs: HabitLog[];
}

export interface WeekSummary {
  range: DateRange;
  hasData: boolean;
  integrityByDay: DailyValue[];
  bodyBattery: number | null;
  integrity: number | null;
  habitPercent: number | null;
  focusMin: number;
  /** The day with the highest Integrity among the days with a plan. */
  bestDay: DailyScore | null;
}

function roundAverage(series: DailyValue[]): number | null {
  const average = averageSeries(series);
  return average === null ? null : Math.round(average);
}

/** Counts no day after `lastDate`. The habits of `unfinishedDate` count only once ticked. */
export function summarizeWeek(
  { range, scores, habits, habitLogs }: WeekRecords,
  lastDate: LocalDate,
  unfinishedDate: LocalDate,
): WeekSummary {
  const dates = listDates(range);
  const pastDates = dates.filter((date) => date <= lastDate);
  const pastScores = scores.filter(({ date }) => date <= lastDate);
  const integrityByDay = createScoreSeries(dates, pastScores, 'integrity');
  return {
    range,
    hasData: pastScores.length > 0,
    integrityByDay,
    bodyBattery: roundAverage(createScoreSeries(dates, pastScores, 'bodyBattery')),
    integrity: roundAverage(integrityByDay),
    habitPercent: calculateCompletionPercent(habits, habitLogs, pastDates, unfinishedDate),
    focusMin: sumBy(pastScores, ({ focusMin }) => focusMin),
    bestDay:
      maxBy(
        pastScores.filter(({ hasPlan }) => hasPlan),
        ({ integrity }) => integrity,
      ) ?? null,
  };
}
