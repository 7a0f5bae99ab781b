import { range } from 'es-toolkit';
import type { TFunction } from 'i18next';

import type { Formatter } from './createFormatter';

/** Names a run of three or more consecutive days by its ends, and any other set day by day. */
export function describeWeekdays(
  t: TFunction,
  { weekdays, formatWeekday }: Formatter,
  selectedWeekdays: number[],
): string {
  if (selectedWeekdays.length === 7) return t('common.everyDay');
  const indexes = range(7).filter((index) => selectedWeekdays.includes(weekdays[index]));
  const names = indexes.map((index) => formatWeekday(weekdays[index]));
  const isRun = indexes.length >= 3 && indexes.at(-1) === indexes[0] + indexes.length - 1;
  return isRun ? `${names[0]}–${names.at(-1)}` : names.join(', ');
}
