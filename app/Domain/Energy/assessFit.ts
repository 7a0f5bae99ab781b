import { type Block, isWorkType } from '@Domain/Plan/block';
import { hasOverlap, type Interval } from '@Domain/Time/interval';

import { type EnergyCurve, getBandDuring, isMostlyInPeak } from './energyCurve';

export type EnergyFit = 'peak' | 'good' | 'belowPeak' | 'tooLow' | 'occupiesPeak' | 'asleep';

/** Rates how well a block's demand matches the energy during `interval`. */
export function assessFit(
  curve: EnergyCurve,
  waking: Interval,
  interval: Interval,
  { demand, type }: Pick<Block, 'demand' | 'type'>,
): EnergyFit {
  if (!hasOverlap(waking, interval)) return 'asleep';
  const isInPeak = isMostlyInPeak(curve, interval);
  if (demand === 'low') return isInPeak && isWorkType(type) ? 'occupiesPeak' : 'good';
  const band = getBandDuring(curve, interval);
  if (band === 'low') return 'tooLow';
  if (demand === 'med') return 'good';
  if (isInPeak) return 'peak';
  return band === 'high' ? 'good' : 'belowPeak';
}
