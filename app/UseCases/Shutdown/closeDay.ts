import { type LocalDate, shiftDate } from '@Domain/Time/localDate';
import { HOUR_MIN } from '@Domain/Time/units';
import { flagsSlice } from '@Store/flagsSlice';
import type { AppContext } from '@UseCases/context';
import { getDayFrame, getNowMin, getToday } from '@UseCases/Day/currentDay';
import { readDayRecords } from '@UseCases/Scores/readDayRecords';

// Both are relative to the usual wake time.
const NIGHT_END_MIN = -3 * HOUR_MIN;
const MORNING_END_MIN = 5 * HOUR_MIN;

export function closeDay(context: AppContext, date: LocalDate): void {
  context.store.dispatch(flagsSlice.actions.setFlags({ lastClosedDate: date }));
}

export function isDayClosed(context: AppContext, date: LocalDate): boolean {
  const { lastClosedDate } = context.store.getState().flags;
  return lastClosedDate !== null && date <= lastClosedDate;
}

export function getFirstUnfinishedDate(context: AppContext): LocalDate {
  const today = getToday(context);
  return isDayClosed(context, today) ? shiftDate(today, 1) : today;
}

/** Returns yesterday at night, and in the morning if yesterday had a plan and is not closed. */
export function getShutdownDate(context: AppContext): LocalDate {
  const { date: today, wakeMin } = getDayFrame(context);
  const yesterday = shiftDate(today, -1);
  const sinceWakingMin = getNowMin(context) - wakeMin;
  if (sinceWakingMin < NIGHT_END_MIN) return yesterday;
  if (sinceWakingMin >= MORNING_END_MIN || isDayClosed(context, yesterday)) return today;
  return readDayRecords(context, yesterday).hasPlan ? yesterday : today;
}
