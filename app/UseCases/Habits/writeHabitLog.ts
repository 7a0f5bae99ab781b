import { habitLogRepository } from '@Database/Repositories/habitLogRepository';
import type { Habit } from '@Domain/Habits/habit';
import { assignStreaks } from '@Domain/Habits/streak';
import { type BlockStatus, toStatusFields } from '@Domain/Plan/block';
import type { LocalDate } from '@Domain/Time/localDate';
import type { AppContext } from '@UseCases/context';

import { findEditableHabit } from './habitAccess';

// The functions of this module are steps of a use case and run inside its transaction.

export function recalculateStreaks(
  { database }: AppContext,
  habit: Habit,
  firstDate: LocalDate,
): void {
  const logs = habitLogRepository.listFromDate(database, habit.id, firstDate);
  assignStreaks(habit, habitLogRepository.findLatestBefore(database, habit.id, firstDate), logs)
    .filter((log, index) => log.streak !== logs[index].streak)
    .forEach((log) => habitLogRepository.save(database, log));
}

/** Does nothing for an archived or read-only habit. */
export function writeHabitLog(
  context: AppContext,
  habitId: string,
  date: LocalDate,
  status: BlockStatus,
): void {
  const habit = findEditableHabit(context, habitId);
  if (habit === null) return;
  habitLogRepository.save(context.database, {
    habitId,
    date,
    ...toStatusFields(status),
    streak: 0,
  });
  recalculateStreaks(context, habit, date);
}
