import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { groupBy, memoize, range } from 'es-toolkit';

import { DAY_MS } from './units';

/** A calendar date as `YYYY-MM-DD`. String comparison orders these chronologically. */
export type LocalDate = string;

/** An inclusive range of dates. */
export interface DateRange {
  firstDate: LocalDate;
  lastDate: LocalDate;
}

export const ALL_DATES: DateRange = { firstDate: '1970-01-01', lastDate: '9999-12-31' };

/** Returns midnight of `date` in the runtime's time zone, for date libraries and pickers. */
export function parseLocalDate(date: LocalDate): Date {
  return parseISO(date);
}

export function toLocalDate(value: Date): LocalDate {
  return formatISO(value, { representation: 'date' });
}

// Every query walks the same few dates, so each is converted once.
const toEpochDay = memoize((date: LocalDate) => Date.parse(date) / DAY_MS);
const fromEpochDay = memoize((epochDay: number): LocalDate =>
  new Date(epochDay * DAY_MS).toISOString().slice(0, 10),
);

export function shiftDate(date: LocalDate, dayCount: number): LocalDate {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

/** Returns a negative count when `toDate` precedes `fromDate`. */
export function countDaysBetween(fromDate: LocalDate, toDate: LocalDate): number {
  return toEpochDay(toDate) - toEpochDay(fromDate);
}

/** Returns 0 for Sunday through 6 for Saturday. */
export const getWeekday: (date: LocalDate) => number = memoize((date: LocalDate) =>
  parseLocalDate(date).getDay(),
);

export function listDates({ firstDate, lastDate }: DateRange): LocalDate[] {
  return range(toEpochDay(firstDate), toEpochDay(lastDate) + 1).map((epochDay) =>
    fromEpochDay(epochDay),
  );
}

/** Returns the range of `dayCount` dates that ends on `lastDate`. */
export function getTrailingRange(lastDate: LocalDate, dayCount: number): DateRange {
  return { firstDate: shiftDate(lastDate, 1 - dayCount), lastDate };
}

export function getSingleDateRange(date: LocalDate): DateRange {
  return { firstDate: date, lastDate: date };
}

export function getWeekRange(date: LocalDate, firstWeekday: number): DateRange {
  const firstDate = shiftDate(date, -((getWeekday(date) - firstWeekday + 7) % 7));
  return { firstDate, lastDate: shiftDate(firstDate, 6) };
}

/** `dates` must not be empty. */
export function getEnclosingRange(dates: LocalDate[]): DateRange {
  return {
    firstDate: dates.reduce((first, date) => (date < first ? date : first)),
    lastDate: dates.reduce((last, date) => (date > last ? date : last)),
  };
}

export function padRange({ firstDate, lastDate }: DateRange, dayCount: number): DateRange {
  return { firstDate: shiftDate(firstDate, -dayCount), lastDate: shiftDate(lastDate, dayCount) };
}

/** Returns a function from a date to its rows. */
export function indexByDate<Row extends { date: LocalDate }>(rows: Row[]) {
  const rowsByDate = groupBy(rows, ({ date }) => date);
  return (date: LocalDate): Row[] => rowsByDate[date] ?? [];
}
