import { dailyScoreRepository } from '@Database/Repositories/dailyScoreRepository';
import { habitLogRepository } from '@Database/Repositories/habitLogRepository';
import { habitRepository } from '@Database/Repositories/habitRepository';
import { summarizeWeek, type WeekSummary } from '@Domain/Insights/summarizeWeek';
import { getSleepMin } from '@Domain/Scores/recovery';
import { getWeekday, getWeekRange, type LocalDate, shiftDate } from '@Domain/Time/localDate';
import type { AppContext } from '@UseCases/context';
import { getToday } from '@UseCases/Day/currentDay';
import { listReadOnlyHabits } from '@UseCases/Habits/habitAccess';
import { readDayRecords } from '@UseCases/Scores/readDayRecords';
import { getFirstUnfinishedDate } from '@UseCases/Shutdown/closeDay';
import { differenceBy } from 'es-toolkit';

/** Summarises the week that contains `date`, counting no day after `lastCountedDate`. */
export function readWeek(
  context: AppContext,
  date: LocalDate,
  lastCountedDate: LocalDate,
): WeekSummary {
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
  return summarizeWeek(records, lastCountedDate, getFirstUnfinishedDate(context));
}

/** Returns 1 on the first day of a week if the previous week has data, otherwise 0. */
export function getInitialWeeksAgo(context: AppContext): number {
  const today = getToday(context);
  const isFirstDay = getWeekday(today) === context.device.getRegionalPreferences().firstWeekday;
  return isFirstDay && readWeek(context, shiftDate(today, -1), today).hasData ? 1 : 0;
}

/** The finished days of the current week are compared with the same weekdays of the week before. */
export function readWeeklyReview(context: AppContext, weeksAgo: number) {
  const today = getToday(context);
  const date = shiftDate(today, -7 * weeksAgo);
  const lastFinishedDate = shiftDate(getFirstUnfinishedDate(context), -1);
  const week = readWeek(context, date, today);
  const finishedDays = readWeek(context, date, lastFinishedDate);
  const firstScoreDate = dailyScoreRepository.findFirstDate(context.database);
  return {
    week: { ...week, integrity: finishedDays.integrity ?? week.integrity },
    finishedDays,
    previousWeek: readWeek(context, shiftDate(date, -7), shiftDate(lastFinishedDate, -7)),
    bestDaySleepMin:
      week.bestDay && getSleepMin(readDayRecords(context, week.bestDay.date).recovery),
    hasEarlierWeek: firstScoreDate !== null && firstScoreDate < week.range.firstDate,
  };
}

export type WeeklyReview = ReturnType<typeof readWeeklyReview>;
