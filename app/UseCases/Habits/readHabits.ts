import { habitLogRepository } from '@Database/Repositories/habitLogRepository';
import { habitRepository } from '@Database/Repositories/habitRepository';
import type { Habit, HabitLog } from '@Domain/Habits/habit';
import { createHabitDayMapper } from '@Domain/Habits/habitDay';
import {
  calculateCompletionPercent,
  countHabitProgress,
  type HabitProgress,
} from '@Domain/Habits/habitProgress';
import { getStreakOn } from '@Domain/Habits/streak';
import {
  getSingleDateRange,
  getTrailingRange,
  getWeekRange,
  listDates,
  type LocalDate,
  shiftDate,
} from '@Domain/Time/localDate';
import type { AppContext } from '@UseCases/context';
import { getToday } from '@UseCases/Day/currentDay';
import { groupBy } from 'es-toolkit';

import { findEditableHabit, listEditableHabits } from './habitAccess';

const RECENT_DAY_COUNT = 7;
export const HISTORY_WEEK_COUNT = 15;

function readCurrentStreak(
  context: AppContext,
  habit: Habit,
  recentLogs: HabitLog[],
  today: LocalDate,
): number {
  const latestLog =
    recentLogs.at(-1) ?? habitLogRepository.findLatestBefore(context.database, habit.id, today);
  // Today breaks nothing before it is over, even if it was ticked and then unticked.
  const isTodayOpen = latestLog?.date === today && !latestLog.done && !latestLog.skipped;
  return isTodayOpen
    ? readCurrentStreak(context, habit, recentLogs.slice(0, -1), today)
    : getStreakOn(habit, latestLog, today);
}

export function countHabits({ database }: AppContext): number {
  return habitRepository.listAll(database).length;
}

export function readTodayHabitProgress(context: AppContext): HabitProgress {
  const today = getToday(context);
  const logs = habitLogRepository.listInRange(context.database, getSingleDateRange(today));
  return countHabitProgress(listEditableHabits(context), logs, today);
}

export function listHabitViews(context: AppContext) {
  const today = getToday(context);
  const range = getTrailingRange(today, RECENT_DAY_COUNT);
  const logsByHabit = groupBy(
    habitLogRepository.listInRange(context.database, range),
    ({ habitId }) => habitId,
  );
  const editableIds = listEditableHabits(context).map(({ id }) => id);
  const mapHabitDays = createHabitDayMapper(listDates(range), today);
  return habitRepository.listAll(context.database).map((habit) => {
    const logs = logsByHabit[habit.id] ?? [];
    return {
      habit,
      isEditable: editableIds.includes(habit.id),
      streak: readCurrentStreak(context, habit, logs, today),
      days: mapHabitDays(habit, logs),
    };
  });
}

export type HabitView = ReturnType<typeof listHabitViews>[number];

/** `days` starts on the first day of a week and ends today. Returns null for a deleted habit. */
export function readHabitHistory(context: AppContext, habitId: string) {
  const { database, device } = context;
  const habit = habitRepository.findById(database, habitId);
  if (habit === null) return null;
  const today = getToday(context);
  const { firstDate } = getWeekRange(
    shiftDate(today, -7 * (HISTORY_WEEK_COUNT - 1)),
    device.getRegionalPreferences().firstWeekday,
  );
  const dates = listDates({ firstDate, lastDate: today });
  const logs = habitLogRepository
    .listFromDate(database, habitId, firstDate)
    .filter(({ date }) => date <= today);
  return {
    habit,
    isEditable: findEditableHabit(context, habitId) !== null,
    streak: readCurrentStreak(context, habit, logs, today),
    bestStreak: habitLogRepository.getBestStreak(database, habitId),
    completionPercent: calculateCompletionPercent([habit], logs, dates, today),
    days: createHabitDayMapper(dates, today)(habit, logs),
  };
}
