import { dailyScoreRepository } from '@Database/Repositories/dailyScoreRepository';
import { habitLogRepository } from '@Database/Repositories/habitLogRepository';
import { habitRepository } from '@Database/Repositories/habitRepository';
import { summarizeWeek, type WeekSummary } from '@Domain/Insights/summarizeWeek';
import { getSleepMin } from '@Domain/Scores/recovery';
import { getWeekRange, type LocalDate, shiftDate } from '@Domain/Time/localDate';
import type { AppContext } from '@UseCases/context';
import { getToday } from '@UseCases/Day/currentDay';
import { listReadOnlyHabits } from '@UseCases/Habits/habitAccess';
import { readDayRecords } from '@UseCases/Scores/readDayRecords';
import { differenceBy } from 'es-toolkit';

/** Summarises the week that contains `date`, counting no day after `lastCountedDate`. */
function readWeek(context: AppContext, date: LocalDate, lastCountedDate: LocalDate): WeekSummary {
  const { database, device } = context;
  const range = getWeekRange(date, device.getRegionalPreferences().firstWeekday);
  const habitLogs = habitLogRepository.listInRange(database, range);
  // A read-only habit cannot be ticked, so it counts only in the weeks in which it has a log.
  const uncountedHabits = listReadOnlyHabits(context).filter(
    ({ id }) => !habitLogs.some(({ habitId }) => habitId === id),
  );
  const records = {
    range,
    scores: dailyScoreRepository.listInRange(database, range),
    habits: differenceBy(habitRepository.listAll(database), uncountedHabits, ({ id }) => id),
    habitLogs,
  };
  return summarizeWeek(records, lastCountedDate);
}

/** The current week is compared with the same weekdays of the week before. */
export function readWeeklyReview(context: AppContext, weeksAgo: number) {
  const today = getToday(context);
  const date = shiftDate(today, -7 * weeksAgo);
  const previousDate = shiftDate(date, -7);
  const week = readWeek(context, date, today);
  const firstScoreDate = dailyScoreRepository.findFirstDate(context.database);
  return {
    week,
    previousWeek: readWeek(context, previousDate, weeksAgo === 0 ? previousDate : today),
    bestDaySleepMin:
      week.bestDay && getSleepMin(readDayRecords(context, week.bestDay.date).recovery),
    hasEarlierWeek: firstScoreDate !== null && firstScoreDate < week.range.firstDate,
  };
}

export type WeeklyReview = ReturnType<typeof readWeeklyReview>;
