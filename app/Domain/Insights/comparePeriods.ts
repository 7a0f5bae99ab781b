import { mean, sampleVariance } from 'simple-statistics';

import { averageSeries, type DailyValue, listValues } from './series';

export const MIN_PERIOD_VALUE_COUNT = 4;

export interface PeriodComparison {
  before: { average: number | null; dayCount: number };
  during: { average: number | null; dayCount: number };
  verdict: 'tooLittleData' | 'withinVariation' | 'higher' | 'lower';
}

/** A difference counts when it exceeds two standard errors of the difference of the means. */
function judgeDifference(before: number[], during: number[]): PeriodComparison['verdict'] {
  if (Math.min(before.length, during.length) < MIN_PERIOD_VALUE_COUNT) return 'tooLittleData';
  const difference = mean(during) - mean(before);
  const standardError = Math.sqrt(
    sampleVariance(before) / before.length + sampleVariance(during) / during.length,
  );
  if (Math.abs(difference) <= 2 * standardError) return 'withinVariation';
  return difference > 0 ? 'higher' : 'lower';
}

export function comparePeriods(before: DailyValue[], during: DailyValue[]): PeriodComparison {
  const summarizePeriod = (series: DailyValue[]) => ({
    average: averageSeries(series),
    dayCount: listValues(series).length,
  });
  return {
    before: summarizePeriod(before),
    during: summarizePeriod(during),
    verdict: judgeDifference(listValues(before), listValues(during)),
  };
}
