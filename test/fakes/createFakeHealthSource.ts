import type { HealthSamples } from '@Domain/Health/healthSamples';
import type { LocalDate } from '@Domain/Time/localDate';
import { toInstantMs, type ZonedDate } from '@Domain/Time/timeZone';
import { HOUR_MIN, HOUR_MS, MINUTE_MS, SECOND_MS } from '@Domain/Time/units';
import type { Clock } from '@Services/Clock';
import type { HealthSource } from '@Services/HealthSource';
import { delay } from 'es-toolkit';

export interface FakeNight {
  sleepMin: number;
  hrvMs: number;
  steps?: number;
}

export type HealthScenario =
  'granted' | 'denied' | 'unavailable' | 'partial' | 'inBed' | 'failing' | 'slow';

/** Returns a night that ends at 07:00. */
export function createHealthSamples(
  day: ZonedDate,
  { sleepMin, hrvMs, steps = 8200 }: FakeNight,
): HealthSamples {
  const end = toInstantMs(day, 7 * HOUR_MIN);
  return {
    sleepSamples: [{ stage: 'asleep', start: end - sleepMin * MINUTE_MS, end }],
    hrvSamples: [{ timestampMs: end - HOUR_MS, hrvMs }],
    hrvMethod: 'sdnn',
    steps,
    activeKcal: steps / 20,
    restingHr: 75 - hrvMs / 3,
  };
}

export function createFakeHealthSource(clock: Clock) {
  const state = {
    scenario: 'granted' as HealthScenario,
    getNight: (_date: LocalDate): FakeNight => ({ sleepMin: 420, hrvMs: 54 }),
    requestedDates: [] as LocalDate[],
  };
  const source: HealthSource = {
    provider: 'appleHealth',
    isAvailable: async () => state.scenario !== 'unavailable',
    requestAccess: async () => {},
    openAccessSettings: async () => {},
    async getDay(date) {
      state.requestedDates.push(date);
      const samples = createHealthSamples(
        { date, timeZone: clock.getTimeZone() },
        state.getNight(date),
      );
      switch (state.scenario) {
        case 'granted':
          return samples;
        case 'partial':
          return { ...samples, sleepSamples: [], hrvSamples: [], restingHr: null };
        case 'inBed':
          return { ...samples, sleepSamples: [{ ...samples.sleepSamples[0], stage: 'inBed' }] };
        case 'failing':
          throw new Error(`The Health query for ${date} failed`);
        case 'slow':
          return delay(12 * SECOND_MS).then(() => samples);
        default:
          return null;
      }
    },
  };
  return { ...source, state };
}
