import type { TableRows } from '@Database/allTables';
import { type Habit, type HabitInput, isHabitDue, recordSchedule } from '@Domain/Habits/habit';
import { assignStreaks } from '@Domain/Habits/streak';
import type { LocalDate } from '@Domain/Time/localDate';
import { toTimestamp } from '@Domain/Time/timeZone';
import type { AppContext } from '@UseCases/context';
import { range } from 'es-toolkit';

import { hashToUnit } from './sampleNights';

const HABIT_INPUTS: HabitInput[] = [
  { name: 'Morning stretch', weekdays: range(7), window: 'morning', durationMin: 10 },
  { name: 'Spanish practice', weekdays: [1, 3, 5], window: 'afternoon', durationMin: 15 },
  { name: 'Read 20 pages', weekdays: range(7), window: 'evening', durationMin: 30 },
];

export function createSampleHabits(
  { generateId }: AppContext,
  dates: LocalDate[],
  habitCount: number,
): Pick<TableRows, 'habits' | 'habitLogs'> {
  const habits = range(habitCount).map((index): Habit => {
    const template = HABIT_INPUTS[index % HABIT_INPUTS.length];
    const input =
      index < HABIT_INPUTS.length
        ? template
        : { ...template, name: `Small habit ${index + 1}`, durationMin: 5 };
    return recordSchedule(
      {
        ...input,
        id: generateId(),
        archived: false,
        createdAt: toTimestamp(Date.parse(dates[0]) + index),
        schedules: [],
      },
      dates[0],
    );
  });
  const habitLogs = habits.flatMap((habit) => {
    const doneDates = dates.filter(
      (date) => isHabitDue(habit, date) && hashToUnit(habit.name + date) < 0.86,
    );
    return assignStreaks(
      habit,
      null,
      doneDates.map((date) => ({ habitId: habit.id, date, done: true, skipped: false, streak: 0 })),
    );
  });
  return { habits, habitLogs };
}
