import {
  getLength,
  hasOverlap,
  intersectIntervals,
  type Interval,
  mergeIntervals,
  subtractIntervals,
  sumLengths,
} from '@Domain/Time/interval';
import type { ZonedDate } from '@Domain/Time/timeZone';
import { MINUTE_MS } from '@Domain/Time/units';
import { maxBy } from 'es-toolkit';

import { getSleepWindow, type SleepSample } from './healthSamples';

/** A longer time awake separates two sleep periods, such as the night and a nap. */
const MAX_AWAKENING_MS = 90 * MINUTE_MS;

export interface SleepTotals {
  asleepMin: number | null;
  inBedMin: number | null;
  /** The period with the most sleep, in epoch milliseconds. */
  mainSleep: Interval | null;
}

function findMainSleep(intervals: Interval[]): Interval | null {
  const periods = mergeIntervals(intervals, MAX_AWAKENING_MS);
  const getSleepMs = (period: Interval) =>
    sumLengths(intervals.filter((interval) => hasOverlap(interval, period)));
  return maxBy(periods, getSleepMs) ?? null;
}

function sumMinutes(intervals: Interval[]): number | null {
  return intervals.length > 0 ? Math.round(sumLengths(intervals) / MINUTE_MS) : null;
}

/** Takes the union across sources, so two devices that report one night count it once. */
export function aggregateSleep(samples: SleepSample[], wakeDate: ZonedDate): SleepTotals {
  const window = getSleepWindow(wakeDate);
  const getUnion = (stage: SleepSample['stage']) =>
    mergeIntervals(
      samples
        .filter((sample) => sample.stage === stage)
        .map((sample) => intersectIntervals(sample, window))
        .filter((interval) => getLength(interval) > 0),
    );
  const awake = getUnion('awake');
  const asleep = getUnion('asleep').flatMap((interval) => subtractIntervals(interval, awake));
  const inBed = getUnion('inBed');
  return {
    asleepMin: sumMinutes(asleep),
    inBedMin: sumMinutes(inBed),
    mainSleep: findMainSleep(asleep) ?? findMainSleep(inBed),
  };
}
