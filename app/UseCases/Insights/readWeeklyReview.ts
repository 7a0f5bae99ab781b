import { dailyScoreRepository } from '@Database/Repositories/dailyScoreRepository';
import { habitLogRepository } from '@Database/Repositories/habitLogRepository';
import { habitRepository } from '@Database/Repositories/habitRepository';
import { summarizeWeek, type WeekSummary } from '@Domain/Insights/summarizeWeek';
import { getSleepMin } from '@Domain/Scores/recovery';
import { getWeekRange, type LocalDate, shiftDate } from '@Domain/Time/localDate';
import type { AppContext } from '@UseCases/context';
import { getToday } from '@UseCases/Day/currentDay';
import { readDayRecords } from '@UseCases/Scores/readDayRecords';

/** Summarises the week that contains `date`, counting no day after `lastCountedDate`. */
function readWeek(
  { database, device }: AppContext,
  date: LocalDate,
  lastCountedDate: LocalDate,
): WeekSummary {
  const range = getWeekRange(date, device.getRegionalPreferences().firstWeekday);
  const records = {
    range,
    scores: dailyScoreRepository.listInRange(database, range),
    habits: habitRepository.listAll(database),
    habitLogs: habitLogRepository.listInRange(database, range),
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
