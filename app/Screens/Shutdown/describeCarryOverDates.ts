import { getWeekday, type LocalDate, shiftDate } from '@Domain/Time/localDate';
import type { TFunction } from 'i18next';

const WEEKDAY_KEYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'] as const;

function getDayKey(date: LocalDate, today: LocalDate) {
  if (date === today) return 'today';
  return date === shiftDate(today, 1) ? 'tomorrow' : WEEKDAY_KEYS[getWeekday(date)];
}

/** The names follow a preposition, so Ukrainian needs a case that the date formatter lacks. */
export function describeCarryOverDates(t: TFunction, dates: LocalDate[], today: LocalDate): string {
  return dates
    .map((date) => t(`shutdown.days.${getDayKey(date, today)}`))
    .join(` ${t('shutdown.and')} `);
}
