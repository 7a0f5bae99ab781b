import { blockRepository } from '@Database/Repositories/blockRepository';
import { checkInRepository } from '@Database/Repositories/checkInRepository';
import { dailyScoreRepository } from '@Database/Repositories/dailyScoreRepository';
import { focusSessionRepository } from '@Database/Repositories/focusSessionRepository';
import { habitLogRepository } from '@Database/Repositories/habitLogRepository';
import { habitRepository } from '@Database/Repositories/habitRepository';
import { healthDailyRepository } from '@Database/Repositories/healthDailyRepository';
import { intakeLogRepository } from '@Database/Repositories/intakeLogRepository';
import { routineRepository } from '@Database/Repositories/routineRepository';
import { CORRECTION_DAY_COUNT, type Habit } from '@Domain/Habits/habit';
import { BASELINE_DAY_COUNT, calculateHrvMedian } from '@Domain/Health/healthDaily';
import { addOccurrences } from '@Domain/Plan/routine';
import { type DayRecords, getCurrentGoals, pickGoals } from '@Domain/Scores/dayRecords';
import { createDayFrame } from '@Domain/Time/dayFrame';
import {
  type DateRange,
  getSingleDateRange,
  indexByDate,
  listDates,
  type LocalDate,
  shiftDate,
} from '@Domain/Time/localDate';
import type { AppContext } from '@UseCases/context';
import { getToday } from '@UseCases/Day/currentDay';
import { listReadOnlyHabits } from '@UseCases/Habits/habitAccess';
import { readSettings } from '@UseCases/Settings/readSettings';

/** Reads each table once, however long `range` is. */
export function listDayRecords(context: AppContext, range: DateRange): DayRecords[] {
  const { database, clock } = context;
  const settings = readSettings(context);
  const today = getToday(context);
  const routines = routineRepository.listAll(database);
  const habits = habitRepository.listAll(database);
  const readOnlyHabits = listReadOnlyHabits(context, habits);
  const firstCorrectableDate = shiftDate(today, -CORRECTION_DAY_COUNT);
  const healthRange = { ...range, firstDate: shiftDate(range.firstDate, -BASELINE_DAY_COUNT) };
  const healthDates = listDates(healthRange);
  const getHealth = indexByDate(healthDailyRepository.listInRange(database, healthRange));
  const getScores = indexByDate(dailyScoreRepository.listInRange(database, range));
  const getCheckIns = indexByDate(checkInRepository.listInRange(database, range));
  const getBlocks = indexByDate(blockRepository.listInRange(database, range));
  const getIntakeLogs = indexByDate(intakeLogRepository.listInRange(database, range));
  const getFocusSessions = indexByDate(focusSessionRepository.listInRange(database, range));
  const getHabitLogs = indexByDate(habitLogRepository.listInRange(database, range));

  // A read-only habit cannot be ticked, so on the days that are still open it counts only if logged.
  function listCountedHabits(date: LocalDate): Habit[] {
    if (date < firstCorrectableDate) return habits;
    const loggedIds = getHabitLogs(date).map(({ habitId }) => habitId);
    return habits.filter(
      (habit) => !readOnlyHabits.includes(habit) || loggedIds.includes(habit.id),
    );
  }

  return healthDates.slice(BASELINE_DAY_COUNT).map((date, index) => {
    const frame = createDayFrame(date, settings, clock.getTimeZone());
    const storedScore = getScores(date).at(0);
    const health = getHealth(date).at(0) ?? null;
    const baseline = healthDates.slice(index, index + BASELINE_DAY_COUNT).flatMap(getHealth);
    return {
      frame,
      goals: storedScore && date < today ? pickGoals(storedScore) : getCurrentGoals(settings, date),
      recovery: {
        checkIn: getCheckIns(date).at(0) ?? null,
        health,
        hrvMedianMs: health && calculateHrvMedian(health, baseline),
      },
      blocks: addOccurrences(getBlocks(date), routines, frame),
      hasPlan: getBlocks(date).length > 0,
      intakeLogs: getIntakeLogs(date),
      focusSessions: getFocusSessions(date),
      habits: listCountedHabits(date),
      habitLogs: getHabitLogs(date),
    };
  });
}

export function readDayRecords(
  context: AppContext,
  date: LocalDate = getToday(context),
): DayRecords {
  return listDayRecords(context, getSingleDateRange(date))[0];
}
