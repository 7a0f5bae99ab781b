import type { Interval } from '@Domain/Time/interval';
import { toInstantMs, type ZonedDate } from '@Domain/Time/timeZone';
import { DAY_MIN, HOUR_MIN } from '@Domain/Time/units';

const SLEEP_WINDOW_END_MIN = 18 * HOUR_MIN;

/** `start` and `end` are epoch milliseconds. */
export interface SleepSample extends Interval {
  stage: 'inBed' | 'awake' | 'asleep';
}

export interface HrvSample {
  timestampMs: number;
  hrvMs: number;
}

/** One date's data as the platform reports it. A metric without data is null or an empty list. */
export interface HealthSamples {
  /** Every sample of every source that overlaps `getSleepWindow`. */
  sleepSamples: SleepSample[];
  /** Every sample from the start of `getSleepWindow` to the end of `getActivityWindow`. */
  hrvSamples: HrvSample[];
  hrvMethod: 'sdnn' | 'rmssd';
  /** This and the following metrics cover `getActivityWindow`. */
  steps: number | null;
  activeKcal: number | null;
  restingHr: number | null;
}

/** Returns 18:00 of the previous date to 18:00 of the wake date, in epoch milliseconds. */
export function getSleepWindow(wakeDate: ZonedDate): Interval {
  return {
    start: toInstantMs(wakeDate, SLEEP_WINDOW_END_MIN - DAY_MIN),
    end: toInstantMs(wakeDate, SLEEP_WINDOW_END_MIN),
  };
}

/** Returns local midnight to the next local midnight, in epoch milliseconds. */
export function getActivityWindow(date: ZonedDate): Interval {
  return { start: toInstantMs(date, 0), end: toInstantMs(date, DAY_MIN) };
}
