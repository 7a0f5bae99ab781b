import { isWorkDay, type Settings } from '@Domain/Settings/settings';
import { listDates, type LocalDate, shiftDate } from '@Domain/Time/localDate';

import type { TaskInput } from './task';

/** Returns `firstDate` for a free-time task. Work waits for a work day, or its due date if sooner. */
export function getCarryOverDate(
  { timeWindow, dueDate }: TaskInput,
  settings: Settings,
  firstDate: LocalDate,
): LocalDate {
  if (timeWindow === 'freeTime') return firstDate;
  const dates = listDates({ firstDate, lastDate: shiftDate(firstDate, 6) });
  return dates.find((date) => isWorkDay(settings, date) || date === dueDate) ?? firstDate;
}
