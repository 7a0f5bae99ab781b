import { getWeekday, type LocalDate } from '@Domain/Time/localDate';

import { type Habit, type HabitLog, isHabitDue } from './habit';

export interface HabitDay {
  date: LocalDate;
  state: 'done' | 'skipped' | 'missed' | 'due' | 'notDue';
}

/** Returns a function that describes one habit on each of `dates`, given its logs. */
export function createHabitDayMapper(dates: LocalDate[], today: LocalDate) {
  const weekdays = dates.map(getWeekday);
  return (habit: Habit, logs: HabitLog[]): HabitDay[] => {
    const logsByDate = new Map(logs.map((log) => [log.date, log]));
    return dates.map((date, index) => {
      const log = logsByDate.get(date);
      if (log?.done) return { date, state: 'done' };
      if (log?.skipped) return { date, state: 'skipped' };
      if (!isHabitDue(habit, date, weekdays[index])) return { date, state: 'notDue' };
      return { date, state: date < today ? 'missed' : 'due' };
    });
  };
}
