import type { HealthDaily } from '@Domain/Health/healthDaily';
import type { Recovery } from '@Domain/Scores/recovery';
import type { Formatter } from '@Locales/createFormatter';
import { joinDetails } from '@Locales/joinDetails';
import type { TFunction } from 'i18next';

/** Returns null without a sleep duration. */
export function describeSleep(
  t: TFunction,
  { formatDuration }: Formatter,
  health: HealthDaily | null,
): string | null {
  if (health === null || health.sleepMin === null) return null;
  const duration = formatDuration(health.sleepMin);
  return health.sleepSource === 'inBed' ? t('health.inBed', { duration }) : duration;
}

/** Returns null without an HRV value. */
export function describeHrv(
  t: TFunction,
  { formatMetric }: Formatter,
  { health, hrvMedianMs }: Recovery,
): string | null {
  if (health === null || health.hrvMs === null) return null;
  return joinDetails([
    formatMetric('hrvMs', health.hrvMs),
    hrvMedianMs === null
      ? t('health.noMedian')
      : t('health.median', { median: formatMetric('hrvMs', hrvMedianMs) }),
  ]);
}
