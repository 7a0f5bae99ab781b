import { linearRegression, sampleCorrelation } from 'simple-statistics';

import type { DailyValue } from './series';

export const MIN_PAIR_COUNT = 14;
const MODERATE_COEFFICIENT = 0.3;
const STRONG_COEFFICIENT = 0.6;

export type CorrelationMetric = 'sleepMin' | 'hrvMs' | 'caffeineMg' | 'energy';

/** `lagDays` pairs `x` with `y` of a later date: caffeine acts on the following night. */
export const CORRELATION_PAIRS = [
  { name: 'sleepEnergy', x: 'sleepMin', y: 'energy', lagDays: 0 },
  { name: 'caffeineSleep', x: 'caffeineMg', y: 'sleepMin', lagDays: 1 },
  { name: 'hrvEnergy', x: 'hrvMs', y: 'energy', lagDays: 0 },
  { name: 'sleepHrv', x: 'sleepMin', y: 'hrvMs', lagDays: 0 },
  { name: 'caffeineHrv', x: 'caffeineMg', y: 'hrvMs', lagDays: 1 },
  { name: 'caffeineEnergy', x: 'caffeineMg', y: 'energy', lagDays: 1 },
] as const;

export interface Correlation {
  points: [x: number, y: number][];
  verdict: 'tooFewDays' | 'noVariation' | 'none' | 'moderate' | 'strong';
  /** Pearson's coefficient and the least-squares line. Null when they are undefined or unreliable. */
  fit: { coefficient: number; slope: number; intercept: number } | null;
}

function classifyCoefficient(coefficient: number, pairCount: number): Correlation['verdict'] {
  // Unrelated series exceed 2 / sqrt(n) about one time in twenty.
  const noiseThreshold = Math.max(MODERATE_COEFFICIENT, 2 / Math.sqrt(pairCount));
  if (Math.abs(coefficient) < noiseThreshold) return 'none';
  return Math.abs(coefficient) < STRONG_COEFFICIENT ? 'moderate' : 'strong';
}

/** Both series cover the same consecutive dates. */
export function correlateSeries(
  xSeries: DailyValue[],
  ySeries: DailyValue[],
  lagDays: number,
): Correlation {
  const points = xSeries.flatMap(({ value: x }, index): Correlation['points'] => {
    const y = ySeries.at(index + lagDays)?.value ?? null;
    return x === null || y === null ? [] : [[x, y]];
  });
  if (points.length < MIN_PAIR_COUNT) return { points, verdict: 'tooFewDays', fit: null };

  const xValues = points.map(([x]) => x);
  const yValues = points.map(([, y]) => y);
  if (new Set(xValues).size === 1 || new Set(yValues).size === 1)
    return { points, verdict: 'noVariation', fit: null };

  const coefficient = sampleCorrelation(xValues, yValues);
  const { m: slope, b: intercept } = linearRegression(points);
  return {
    points,
    verdict: classifyCoefficient(coefficient, points.length),
    fit: { coefficient, slope, intercept },
  };
}
