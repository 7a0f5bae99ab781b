import { PLAN_DAY_RADIUS } from '@Domain/Plan/block';
import { createDayFrame, type DayFrame, getDateOfInstant } from '@Domain/Time/dayFrame';
import { type DateRange, type LocalDate, shiftDate } from '@Domain/Time/localDate';
import { type Timestamp, toDayMinute, toTimestamp } from '@Domain/Time/timeZone';
import type { AppContext } from '@UseCases/context';
import { readSettings } from '@UseCases/Settings/readSettings';

export function getToday(context: AppContext): LocalDate {
  const settings = readSettings(context);
  return getDateOfInstant(context.clock.getNowMs(), settings, context.clock.getTimeZone());
}

/** `date` defaults to today. */
export function getDayFrame(context: AppContext, date?: LocalDate): DayFrame {
  const settings = readSettings(context);
  const timeZone = context.clock.getTimeZone();
  return createDayFrame(
    date ?? getDateOfInstant(context.clock.getNowMs(), settings, timeZone),
    settings,
    timeZone,
  );
}

/** Returns the current whole minute of today's frame. */
export function getNowMin(context: AppContext): number {
  return Math.floor(toDayMinute(getDayFrame(context), context.clock.getNowMs()));
}

export function getNowTimestamp(context: AppContext): Timestamp {
  return toTimestamp(context.clock.getNowMs());
}

/** Returns today through the last date that can be planned. */
export function getUpcomingRange(context: AppContext): DateRange {
  const today = getToday(context);
  return { firstDate: today, lastDate: shiftDate(today, PLAN_DAY_RADIUS) };
}

/** Returns the id, time and date of a record that is logged now. */
export function createLogFields(context: AppContext) {
  return { id: context.generateId(), ts: getNowTimestamp(context), date: getToday(context) };
}
