import {
  getLength,
  hasOverlap,
  intersectIntervals,
  type Interval,
  mergeIntervals,
  subtractIntervals,
  sumLengths,
} from '@Domain/Time/interval';
import { toInstantMs, type ZonedDate } from '@Domain/Time/timeZone';
import { HOUR_MIN, HOUR_MS, MINUTE_MS } from '@Domain/Time/units';
import { maxBy } from 'es-toolkit';

import { getSleepWindow, type SleepSample } from './healthSamples';

/** A longer time awake separates two sleep periods, such as the night and a nap. */
const MAX_AWAKENING_MS = 90 * MINUTE_MS;
const MAX_NAP_MS = 3 * HOUR_MS;
const EARLIEST_NAP_START_MIN = 8 * HOUR_MIN;

interface SleepTotals {
  asleepMin: number | null;
  inBedMin: number | null;
  /** The period with the most sleep, in epoch milliseconds. Null when there are only naps. */
  mainSleep: (Interval & { source: 'asleep' | 'inBed' }) | null;
}

/** A nap ends before the wake date begins, or is a short period in its daytime. */
function isNap(period: Interval, wakeDate: ZonedDate): boolean {
  const isDaytime = period.start >= toInstantMs(wakeDate, EARLIEST_NAP_START_MIN);
  return period.end < toInstantMs(wakeDate, 0) || (isDaytime && getLength(period) <= MAX_NAP_MS);
}

function findMainSleep(
  intervals: Interval[],
  source: 'asleep' | 'inBed',
  wakeDate: ZonedDate,
): SleepTotals['mainSleep'] {
  const periods = mergeIntervals(intervals, MAX_AWAKENING_MS).filter(
    (period) => !isNap(period, wakeDate),
  );
  const getSleepMs = (period: Interval) =>
    sumLengths(intervals.filter((interval) => hasOverlap(interval, period)));
  const mainPeriod = maxBy(periods, getSleepMs);
  return mainPeriod ? { ...mainPeriod, source } : null;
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
    mainSleep: findMainSleep(asleep, 'asleep', wakeDate) ?? findMainSleep(inBed, 'inBed', wakeDate),
  };
}
