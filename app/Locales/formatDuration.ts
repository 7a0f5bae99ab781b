import { HOUR_MIN } from '@Domain/Time/units';
import type { TFunction } from 'i18next';

export function formatDuration(t: TFunction, durationMin: number): string {
  const roundedMin = Math.round(durationMin);
  const hours = Math.floor(roundedMin / HOUR_MIN);
  const minutes = roundedMin % HOUR_MIN;
  if (hours === 0) return t('units.minutes', { value: minutes });
  return minutes === 0
    ? t('units.hours', { value: hours })
    : t('units.hoursMinutes', { hours, minutes });
}
