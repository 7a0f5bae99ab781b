import type { TFunction } from 'i18next';

import { NO_VALUE } from './createFormatter';

export function formatPercent(t: TFunction, percent: number | null): string {
  return percent === null ? NO_VALUE : t('units.percent', { value: percent });
}
