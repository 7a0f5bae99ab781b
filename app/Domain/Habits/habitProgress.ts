import type { LocalDate } from '@Domain/Time/localDate';
import { groupBy, sumBy } from 'es-toolkit';

import { type Habit, type HabitLog, listDueHabits } from './habit';

export interface HabitProgress {
  doneCount: number;
  dueCount: number;
}

/** `logs` are those of `date`. A skipped habit is not due. */
export function countHabitProgress(
  habits: Habit[],
  logs: HabitLog[],
  date: LocalDate,
): HabitProgress {
  const logsByHabit = new Map(logs.map((log) => [log.habitId, log]));
  const dueLogs = listDueHabits(habits, date)
    .map(({ id }) => logsByHabit.get(id))
    .filter((log) => !log?.skipped);
  return { doneCount: dueLogs.filter((log) => log?.done).length, dueCount: dueLogs.length };
}

/** Returns null when nothing was due. Today's habits count only once ticked. */
export function calculateCompletionPercent(
  habits: Habit[],
  logs: HabitLog[],
  dates: LocalDate[],
  today: LocalDate,
): number | null {
  const logsByDate = groupBy(logs, ({ date }) => date);
  const days = dates
    .filter((date) => date <= today)
    .map((date) => ({ date, ...countHabitProgress(habits, logsByDate[date] ?? [], date) }));
  const dueCount = sumBy(days, (day) => (day.date === today ? day.doneCount : day.dueCount));
  return dueCount === 0 ? null : Math.round((100 * sumBy(days, (day) => day.doneCount)) / dueCount);
}
